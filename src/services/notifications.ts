import { palette } from '@molaro/client/palette';
import { notificationLinkSchema } from '@molaro/core/api/notifications';
import type { Push } from '@molaro/core/api/socketEvents';
import type { Clock } from '@molaro/core/time';
import notifee, {
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  type Event,
  type Notification,
  type NotificationSettings,
} from '@notifee/react-native';
import * as z from 'zod';
import type { ChannelNames, DeviceNotifications } from './deviceServices';
import { createTapMailbox } from './tapMailbox';

const pushDataSchema = notificationLinkSchema.extend({
  notificationId: z.string().optional(),
});

/** Call from the entry point: Notifee needs its background handler before anything renders. */
export function createNotifications(clock: Clock): DeviceNotifications {
  const taps = createTapMailbox();
  listenForTaps(taps.deliver);

  return {
    hasPermission,
    requestPermission: async () => isAllowed(await notifee.requestPermission()),
    createChannels: names =>
      notifee.createChannels(
        Object.entries(names).map(([id, name]) => ({
          id,
          name,
          importance: AndroidImportance.HIGH,
          sound: 'default',
        })),
      ),
    async display(push) {
      if (await hasPermission()) {
        await notifee.displayNotification(notificationOf(push, clock.now()));
      }
    },
    onTap: taps.subscribe,
    async clear() {
      taps.clear();
      await notifee.cancelAllNotifications();
    },
  };
}

async function hasPermission() {
  return isAllowed(await notifee.getNotificationSettings());
}

function isAllowed({ authorizationStatus }: NotificationSettings) {
  return (
    authorizationStatus === AuthorizationStatus.AUTHORIZED ||
    authorizationStatus === AuthorizationStatus.PROVISIONAL
  );
}

function notificationOf({ title, body, data }: Push, now: Date): Notification {
  const channelId: keyof ChannelNames =
    data.kind === 'message' ? 'messages' : 'appointments';
  return {
    // One per record, so that "confirmed" does not linger beside "cancelled".
    id:
      data.conversationId ??
      data.appointmentId ??
      data.notificationId ??
      data.kind,
    title,
    body,
    data: { ...data, displayedAt: now.toISOString() },
    android: {
      channelId,
      smallIcon: 'ic_notification',
      color: palette.action,
      pressAction: { id: 'default' },
      style: { type: AndroidStyle.BIGTEXT, text: body },
    },
    ios: { sound: 'default' },
  };
}

function listenForTaps(deliver: (data: Push['data']) => void) {
  // The tap that starts the app comes twice: as an event, and as the initial notification.
  const delivered = new Set<string>();

  function handleTap(notification: Notification | undefined) {
    const tap = `${notification?.id} ${notification?.data?.displayedAt}`;
    const { data } = pushDataSchema.safeParse(notification?.data);
    if (data && !delivered.has(tap)) {
      delivered.add(tap);
      deliver(data);
    }
  }

  async function handleEvent({ type, detail }: Event) {
    if (type === EventType.PRESS) {
      handleTap(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  notifee
    .getInitialNotification()
    .then(initial => handleTap(initial?.notification));
}
