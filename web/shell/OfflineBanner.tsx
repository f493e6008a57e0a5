import { Group } from '@mantine/core';
import { palette } from '@molaro/client/palette';
import { useIsOffline } from '@molaro/client/state/clientState';
import { WifiOff } from 'lucide-react';
import { useTranslation } from 'react-i18next';

export function OfflineBanner() {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  return (
    <div role="status">
      {isOffline && (
        <Group
          justify="center"
          gap="xs"
          py={6}
          fz="sm"
          bg={palette.offlineBanner}
          c={palette.onAction}
        >
          <WifiOff size={16} />
          {t('common.offline')}
        </Group>
      )}
    </div>
  );
}
