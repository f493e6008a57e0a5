import type { Push } from '@molaro/core/api/socketEvents';

type Listener = (data: Push['data']) => void;

/** Hands each notification tap over once, and keeps the latest while nobody listens. */
export function createTapMailbox() {
  let listener: Listener | undefined;
  let waiting: Push['data'] | undefined;

  function deliver(data: Push['data']) {
    waiting = listener ? undefined : data;
    listener?.(data);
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
