import { Button, Group, Text } from '@mantine/core';
import { notifications as toasts } from '@mantine/notifications';
import { useClient } from '@molaro/client/clientContext';
import { followNewNotifications } from '@molaro/client/notifications/alerts';
import { useMarkNotificationRead } from '@molaro/client/notifications/notificationList';
import type { Notification } from '@molaro/core/api/notifications';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { KindIcon } from './KindIcon';
import { pathOfNotification } from './pathOfNotification';

/** Shows a toast for each new notification, on whichever page is open. */
export function LiveAlerts() {
  const client = useClient();

  useEffect(() => {
    const shownIds = new Set<string>();
    const stop = followNewNotifications(client, notification => {
      // A burst of messages is one notification, so its id keeps it to one toast.
      const { id, kind } = notification;
      shownIds.add(id);
      toasts.show({
        id,
        icon: <KindIcon kind={kind} size={16} />,
        message: <Alert notification={notification} />,
      });
    });
    return () => {
      stop();
      // They name patients, so they leave with the dentist who signs out.
      shownIds.forEach(id => toasts.hide(id));
    };
  }, [client]);

  return null;
}

function Alert({ notification }: { notification: Notification }) {
  const { t } = useTranslation();
  const markRead = useMarkNotificationRead();
  const { id, title, body } = notification;

  function onOpen() {
    markRead.mutate(id);
    toasts.hide(id);
  }

  return (
    <Group gap="xs" justify="space-between" wrap="nowrap">
      <div>
        <Text size="sm" fw={600} c="bright">
          {title}
        </Text>
        {body}
      </div>
      <Button
        component={Link}
        to={pathOfNotification(notification)}
        onClick={onOpen}
        variant="outline"
        size="sm"
        flex="none"
      >
        {t('notifications.open')}
      </Button>
    </Group>
  );
}
