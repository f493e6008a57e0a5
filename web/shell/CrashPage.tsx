import { Button } from '@mantine/core';
import { useIsOffline } from '@molaro/client/state/clientState';
import { TriangleAlert, WifiOff } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../common/EmptyState';

export function CrashPage() {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  return (
    <EmptyState
      role="alert"
      icon={isOffline ? WifiOff : TriangleAlert}
      title={t(isOffline ? 'web.crash.offlineTitle' : 'common.crashTitle')}
      hint={t(isOffline ? 'web.crash.offlineHint' : 'web.crash.hint')}
    >
      {/* Offline, a reload would throw away all that is still readable. */}
      <Button disabled={isOffline} onClick={() => window.location.reload()}>
        {t('web.crash.reload')}
      </Button>
    </EmptyState>
  );
}
