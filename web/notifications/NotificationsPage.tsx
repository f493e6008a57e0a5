import { Button, Stack } from '@mantine/core';
import {
  useMarkAllNotificationsRead,
  useNotifications,
} from '@molaro/client/notifications/notificationList';
import { useCounters } from '@molaro/client/queries/counters';
import { useIsOffline } from '@molaro/client/state/clientState';
import { Bell, CheckCheck } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../common/EmptyState';
import { FailureAlert } from '../common/FailureAlert';
import { OpenCalendarButton } from '../common/OpenCalendarButton';
import { Page } from '../common/Page';
import { PagedView } from '../common/PagedView';
import { PageHeader } from '../common/PageHeader';
import { NotificationCard } from './NotificationCard';

export function NotificationsPage() {
  const { t } = useTranslation();
  const notifications = useNotifications();
  const hasUnread = useCounters().notifications > 0;
  const markAllRead = useMarkAllNotificationsRead();
  const isOffline = useIsOffline();

  const markAllButton = (
    <Button
      variant="outline"
      leftSection={<CheckCheck size={18} />}
      loading={markAllRead.isPending}
      disabled={isOffline}
      onClick={() => markAllRead.mutate()}
    >
      {t('notifications.markAllRead')}
    </Button>
  );
  const empty = (
    <EmptyState
      icon={Bell}
      title={t('notifications.empty')}
      hint={t('notifications.emptyHint.dentist')}
    >
      <OpenCalendarButton />
    </EmptyState>
  );

  return (
    <Page title={t('common.notifications')}>
      <PageHeader
        title={t('common.notifications')}
        actions={hasUnread && markAllButton}
      />
      <FailureAlert error={markAllRead.error} />
      <PagedView query={notifications} empty={empty}>
        {items => (
          <Stack gap="xs">
            {items.map(item => (
              <NotificationCard key={item.id} notification={item} />
            ))}
          </Stack>
        )}
      </PagedView>
    </Page>
  );
}
