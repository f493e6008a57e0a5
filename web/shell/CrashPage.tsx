import { Button } from '@mantine/core';
import { TriangleAlert } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../common/EmptyState';

export function CrashPage() {
  const { t } = useTranslation();
  return (
    <EmptyState
      role="alert"
      icon={TriangleAlert}
      title={t('common.crashTitle')}
      hint={t('web.crash.hint')}
    >
      <Button onClick={() => window.location.reload()}>
        {t('web.crash.reload')}
      </Button>
    </EmptyState>
  );
}
