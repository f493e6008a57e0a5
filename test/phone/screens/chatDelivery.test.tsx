import { screen, waitFor } from '@testing-library/react-native';
import {
  readAll,
  storedMessages,
  unreadOf,
  write,
} from '../../support/chatting';
import { ok } from '../../support/http';
import { world } from '../support/app';
import { arrangeChat, send, startInThread } from '../support/chatSteps';
import { gone, press, see, textsLike } from '../support/user';

let dentist, patient, conversation;

beforeEach(async () => {
  ({ dentist, patient, conversation } = await arrangeChat());
});

const storedBodies = async () =>
  (await storedMessages(patient, conversation)).map(({ body }) => body);

describe('acceptance checks', () => {
  test('Offline chat', async () => {
    const app = await startInThread(patient);
    await app.goOffline();

    await send('Is there parking?');
    await see('waiting');
    await app.goOnline();

    await screen.findByLabelText('You: Is there parking?, 08:00, sent');
    expect(textsLike(/^(waiting|Is there parking\?)$/)).toEqual([
      'Is there parking?',
    ]);
    expect(await storedBodies()).toEqual(['Is there parking?']);
  });
});

describe('on a bad connection', () => {
  test('a message whose acknowledgement is lost is delivered once', async () => {
    const app = await startInThread(patient);
    await send('Hello');
    await screen.findByLabelText(/^You: Hello.*sent$/);
    await readAll(world, dentist, conversation);

    app.link.loseReplies();
    await send('Is there parking?');
    await waitFor(async () => expect(await storedBodies()).toHaveLength(2));
    await see('waiting');
    await app.goOffline();
    await app.goOnline();

    await gone('waiting');
    // The outbox sends in order, so once this one is through, the resend is too.
    await send('Thanks');
    await screen.findByLabelText(/^You: Thanks.*sent$/);
    expect(await storedBodies()).toEqual([
      'Hello',
      'Is there parking?',
      'Thanks',
    ]);
    expect(await unreadOf(dentist, conversation)).toBe(2);
  });

  test('messages that arrive while an open thread is offline appear without reopening it', async () => {
    const app = await startInThread(patient);
    await see('No messages yet');
    await app.goOffline();
    await write(world, dentist, conversation, 'Reply 1', 'Reply 2');

    await app.goOnline();

    await see('Reply 1');
    await see('Reply 2');
  });

  test('three waiting messages survive a restart and go out once each, in order', async () => {
    const app = await startInThread(patient);
    await app.goOffline();
    for (const text of ['One', 'Two', 'Three']) {
      await send(text);
    }
    await waitFor(async () =>
      expect(await app.device.storage.getItem('persist:outbox')).toMatch(
        /body[^,]*Three/,
      ),
    );

    await app.restart();
    await app.goOnline();

    await waitFor(async () =>
      expect(await storedBodies()).toEqual(['One', 'Two', 'Three']),
    );
  });
});

describe('a message that the server refuses', () => {
  beforeEach(async () => {
    const app = await startInThread(patient);
    await app.goOffline();
    await send('Hello');
    await ok(dentist.put(`/conversations/${conversation.id}/block`));
    await app.goOnline();
    await see('failed');
  });

  test('can be sent again', async () => {
    await ok(dentist.delete(`/conversations/${conversation.id}/block`));

    await press('Try again');

    await screen.findByLabelText('You: Hello, 08:00, sent');
  });

  test('can be removed', async () => {
    await press('Remove');

    await see('No messages yet');
  });
});
