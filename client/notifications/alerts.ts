import type {
  Notification,
  NotificationLink,
} from '@molaro/core/api/notifications';
import type { Push } from '@molaro/core/api/socketEvents';
import { isThreadInView } from '../chat/messageCache';
import type { Client } from '../createClient';

/** A message needs no banner when it appears in the thread that the user is reading. */
function needsAlert(
  { queryClient }: Client,
  { conversationId }: NotificationLink,
): boolean {
  return !conversationId || !isThreadInView(queryClient, conversationId);
}

/** Displays pushes. One that can't be displayed isn't acknowledged, so it comes again. Returns how to stop. */
export function followPushes(
  client: Client,
  display: (push: Push) => Promise<void>,
): () => void {
  async function onPush(push: Push, acknowledge: () => void) {
    if (needsAlert(client, push.data)) {
      await display(push);
    }
    acknowledge();
  }

  client.socket.on('push', onPush);
  return () => {
    client.socket.off('push', onPush);
  };
}

/** Shows each new notification, for an app that gets no pushes. Returns how to stop. */
export function followNewNotifications(
  client: Client,
  show: (notification: Notification) => void,
): () => void {
  let isStopped = false;

  async function onNew(announced: NotificationLink & { id: string }) {
    if (!needsAlert(client, announced)) {
      return;
    }
    // The event has no words. If they can't be fetched, the counter tells of it later.
    const latest = await client.api.notifications.list().catch(() => null);
    const notification = latest?.items.find(({ id }) => id === announced.id);
    if (notification && !notification.read && !isStopped) {
      show(notification);
    }
  }

  client.socket.on('notification:new', onNew);
  return () => {
    isStopped = true;
    client.socket.off('notification:new', onNew);
  };
}
