import { Button } from '@mantine/core';
import { failedWith } from '@molaro/client/connection/ApiError';
import { useErrorText } from '@molaro/client/strings/useErrorText';
import { TriangleAlert, WifiOff } from 'lucide-react';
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
      role="alert"
      icon={failedWith(error, 'offline') ? WifiOff : TriangleAlert}
      title={t('common.loadFailed')}
      hint={errorText.ofFailure(error)}
    >
      <Button variant="outline" onClick={() => onRetry()}>
        {t('common.retry')}
      </Button>
    </EmptyState>
  );
}
