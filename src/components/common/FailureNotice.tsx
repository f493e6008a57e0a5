import { useErrorText } from '@molaro/client/strings/useErrorText';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Notice } from './Notice';

/** Says why a call failed, and nothing while `error` is null. */
export function FailureNotice({ error }: { error: unknown }) {
  const errorText = useErrorText();
  const text = error ? errorText.ofFailure(error) : null;

  useEffect(() => {
    if (text) {
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [text]);

  return text === null ? null : <Notice tone="danger" text={text} />;
}
