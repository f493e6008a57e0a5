import type { Push } from '@molaro/core/api/socketEvents';
import type { ServerParts } from '@molaro/server/buildServer';
import { createSocketPushSender } from '@molaro/server/senders/socketPushSender';

type RecordedPush = Push & { token: string };

/** Records each push, and passes it on if the app is running. It succeeds either way. */
export function createFakePushes() {
  const fake = {
    sent: [] as RecordedPush[],
    isDown: false,
    createSender: ((sockets, database) => ({
      async send(token, title, body, data) {
        if (fake.isDown) {
          throw new Error('The push sender is down');
        }
        fake.sent.push({ token, title, body, data });
        createSocketPushSender(sockets, database)
          .send(token, title, body, data)
          .catch(() => {});
      },
    })) satisfies ServerParts['createPushSender'],
  };
  return fake;
}
