import { useFormats } from '@molaro/client/formats/useFormats';
import { palette } from '@molaro/client/palette';
import { useUser } from '@molaro/client/state/clientState';
import type {
  Notification,
  NotificationKind,
} from '@molaro/core/api/notifications';
import { DEFAULT_TIMEZONE } from '@molaro/core/clinicTime';
import type { LucideIcon } from 'lucide-react-native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import Inbox from 'lucide-react-native/icons/inbox';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../styles/measures';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Touchable } from '../common/Touchable';

const icons: Record<NotificationKind, LucideIcon> = {
  request: Inbox,
  status: CalendarDays,
  reminder: AlarmClock,
  message: MessageCircle,
  offer: CalendarClock,
  recall: CalendarHeart,
};

interface Props {
  notification: Notification;
  onPress(): void;
}

export function NotificationCard({ notification, onPress }: Props) {
  const { t } = useTranslation();
  const formats = useFormats();
  const timezone = useUser()?.dentist?.timezone ?? DEFAULT_TIMEZONE;
  const { kind, title, body, read, createdAt } = notification;
  const time = formats.dayAndTime(createdAt, timezone);
  const Icon = icons[kind];

  return (
    <Touchable
      aria-label={[!read && t('notifications.unread'), title, body, time]
        .filter(Boolean)
        .join(', ')}
      onPress={onPress}
    >
      <Card style={styles.card}>
        <View style={[styles.circle, read && styles.readCircle]}>
          <Icon size={20} color={read ? palette.secondary : palette.action} />
        </View>
        <View style={styles.words}>
          <AppText variant={read ? 'body' : 'strong'} colour="heading">
            {title}
          </AppText>
          <AppText variant="small" colour={read ? 'secondary' : 'body'}>
            {body}
          </AppText>
          <AppText variant="caption" colour="secondary">
            {time}
          </AppText>
        </View>
        {!read && <View style={styles.dot} />}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'flex-start' },
  circle: {
    padding: spacing.medium,
    borderRadius: radii.round,
    backgroundColor: palette.iconTile,
  },
  readCircle: { backgroundColor: palette.inset },
  words: { flex: 1, gap: 2 },
  dot: {
    width: 10,
    height: 10,
    marginTop: spacing.small,
    borderRadius: radii.round,
    backgroundColor: palette.action,
  },
});
