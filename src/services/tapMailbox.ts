import type { NotificationLink } from '@molaro/core/api/notifications';

type Listener = (link: NotificationLink) => void;

/** Hands each notification tap over once, and keeps the latest while nobody listens. */
export function createTapMailbox() {
  let listener: Listener | undefined;
  let waiting: NotificationLink | undefined;

  function deliver(link: NotificationLink) {
    waiting = listener ? undefined : link;
    listener?.(link);
  }

  function subscribe(newListener: Listener) {
    listener = newListener;
    if (waiting) {
      deliver(waiting);
    }
    return () => {
      listener = undefined;
    };
  }

  function clear() {
    waiting = undefined;
  }

  return { deliver, subscribe, clear };
}
