import { useErrorText } from '@molaro/client/strings/useErrorText';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';

interface Props {
  error: unknown;
  onRetry(): void;
}

export function ErrorState({ error, onRetry }: Props) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  return (
    <EmptyState
      drawing="trouble"
      title={t('common.loadFailed')}
      hint={errorText.ofFailure(error)}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
