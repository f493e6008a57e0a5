import { useErrorText } from '@molaro/client/strings/useErrorText';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';
import { Notice } from './Notice';

interface Props {
  error: unknown;
  onRetry(): void;
  /** Without the drawing, for a part of a screen. */
  compact?: boolean;
}

export function ErrorState({ error, onRetry, compact }: Props) {
  const { t } = useTranslation();
  const reason = useErrorText().ofFailure(error);
  const retry = { label: t('common.retry'), onPress: onRetry };
  return compact ? (
    <Notice tone="danger" text={reason} action={retry} />
  ) : (
    <EmptyState
      drawing="trouble"
      title={t('common.loadFailed')}
      hint={reason}
      action={retry}
    />
  );
}
