import {
  Box,
  Card,
  Group,
  Text,
  ThemeIcon,
  VisuallyHidden,
} from '@mantine/core';
import { useSchedule } from '@molaro/client/calendar/useSchedule';
import { useFormats } from '@molaro/client/formats/useFormats';
import { useMarkNotificationRead } from '@molaro/client/notifications/notificationList';
import type { Notification } from '@molaro/core/api/notifications';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { KindIcon } from './KindIcon';
import { pathOfNotification } from './pathOfNotification';

export function NotificationCard({
  notification,
}: {
  notification: Notification;
}) {
  const { t } = useTranslation();
  const formats = useFormats();
  const { timezone } = useSchedule();
  const markRead = useMarkNotificationRead();
  const { id, kind, title, body, read, createdAt } = notification;

  return (
    <Card
      component={Link}
      py="sm"
      to={pathOfNotification(notification)}
      onClick={() => markRead.mutate(id)}
      className="mantine-focus-auto mantine-active"
    >
      <Group gap="sm" wrap="nowrap">
        {!read && <VisuallyHidden>{t('notifications.unread')}</VisuallyHidden>}
        <ThemeIcon
          variant="light"
          color={read ? 'gray' : 'teal'}
          size={44}
          radius="50%"
        >
          <KindIcon kind={kind} size={20} />
        </ThemeIcon>
        <Box flex={1} miw={0}>
          <Text fw={read ? 400 : 600} c="bright">
            {title}
          </Text>
          <Text size="sm" c={read ? 'dimmed' : 'bright'}>
            {body}
          </Text>
        </Box>
        <Text size="sm" c="dimmed" ta="right" maw="30%">
          {formats.dayAndTime(createdAt, timezone)}
        </Text>
        <Box w={10} h={10} bdrs="50%" bg={read ? undefined : 'teal'} />
      </Group>
    </Card>
  );
}
