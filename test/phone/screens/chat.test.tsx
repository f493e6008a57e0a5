import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import {
  readAll,
  startConversation,
  storedMessages,
  unreadOf,
  write,
} from '../../support/chatting';
import { ok } from '../../support/http';
import { signUpDentist, signUpPatient } from '../../support/people';
import { confirmedVisit } from '../../support/visits';
import { startApp, world } from '../support/app';
import { gone, press, see, textsLike, type } from '../support/user';

let patient, dentist, conversation;

beforeEach(async () => {
  [patient, dentist] = await Promise.all([
    signUpPatient(world),
    signUpDentist(world),
  ]);
  await confirmedVisit(patient, dentist, '2027-02-01 10:00');
  conversation = await startConversation(patient, dentist);
});

async function openThread(
  name = /^Dr. Ioana Mureșan, (No messages|You:|\d+ new)/,
) {
  await press(/^Messages/);
  await press(name);
  await screen.findByLabelText('Conversation options');
}

async function startInThread() {
  const app = await startApp({ as: patient });
  await openThread();
  return app;
}

async function send(text) {
  await type('Write a message', text);
  await press('Send');
}

const storedBodies = async () =>
  (await storedMessages(patient, conversation)).map(({ body }) => body);
const messageList = () => screen.UNSAFE_getAllByType(FlatList).at(-1);
const setBlockedByDentist = isBlocked =>
  ok(
    dentist[isBlocked ? 'put' : 'delete'](
      `/conversations/${conversation.id}/block`,
    ),
  );

describe('acceptance checks', () => {
  test('Offline chat', async () => {
    const app = await startInThread();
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
    const app = await startInThread();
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
    const app = await startInThread();
    await see('No messages yet');
    await app.goOffline();
    await write(world, dentist, conversation, 'Reply 1', 'Reply 2');

    await app.goOnline();

    await see('Reply 1');
    await see('Reply 2');
  });

  test('three waiting messages survive a restart and go out once each, in order', async () => {
    const app = await startInThread();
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
    const app = await startInThread();
    await app.goOffline();
    await send('Hello');
    await setBlockedByDentist(true);
    await app.goOnline();
    await see('failed');
  });

  test('can be sent again', async () => {
    await setBlockedByDentist(false);

    await press('Try again');

    await screen.findByLabelText('You: Hello, 08:00, sent');
  });

  test('can be removed', async () => {
    await press('Remove');

    await see('No messages yet');
  });
});

describe('read marks', () => {
  test('a sent message turns read when the other party reads it', async () => {
    await startInThread();
    await send('Hello');
    await screen.findByLabelText('You: Hello, 08:00, sent');

    await readAll(world, dentist, conversation);

    await screen.findByLabelText('You: Hello, 08:00, read');
  });

  test('a message received in the background stays unread until the app returns', async () => {
    const app = await startInThread();
    app.setAppState('background');
    await write(world, dentist, conversation, 'See you at ten');
    await see('See you at ten');
    // A socket's events are handled in order, so a read mark would have arrived before this.
    await send('Hello');
    await screen.findByLabelText(/^You: Hello.*sent$/);

    expect((await storedMessages(patient, conversation))[0].readAt).toBeNull();
    expect(await unreadOf(patient, conversation)).toBe(1);

    app.setAppState('active');
    await waitFor(async () =>
      expect(await unreadOf(patient, conversation)).toBe(0),
    );
  });

  test('reading on another device clears the counts on this one', async () => {
    await startApp({ as: dentist });
    await write(world, patient, conversation, 'One', 'Two');
    await press('Messages, 2 new');
    await screen.findByLabelText(/^Andrei Toma, 2 new, Two/);

    await readAll(world, dentist, conversation);

    await screen.findByLabelText(/^Andrei Toma, Two/);
    await screen.findByLabelText('Messages');
    await screen.findByLabelText('Notifications');
  });
});

describe('a thread', () => {
  test('starts from a dentist’s page', async () => {
    const other = await signUpDentist(world, {
      displayName: 'Dr. Radu Stănescu',
    });
    await startApp({ as: patient });
    await press(/^Dr. Radu Stănescu/);
    await press('Message');

    await send('Do you treat children?');

    await waitFor(async () =>
      expect((await ok(other.get('/conversations'))).items).toMatchObject([
        { lastMessage: { body: 'Do you treat children?' } },
      ]),
    );
  });

  test('loads earlier messages when scrolled to its top', async () => {
    await write(
      world,
      dentist,
      conversation,
      ...Array.from({ length: 51 }, (_, index) => `Reply ${index + 1}`),
    );
    await startInThread();
    await see('Reply 51');
    expect(messageList().props.data).toHaveLength(50);

    await waitFor(() => {
      messageList().props.onEndReached();
      expect(messageList().props.data.at(-1).body).toBe('Reply 1');
    });
  });

  test('keeps typed text when it is left', async () => {
    await startInThread();
    await type('Write a message', 'Half a thou');

    await press('Back');
    await openThread();

    expect(await screen.findByLabelText('Write a message')).toHaveDisplayValue(
      'Half a thou',
    );
  });

  test('does not render its list again while the user types', async () => {
    await write(world, patient, conversation, 'Hello');
    await startInThread();
    await see('Hello');
    const propsBefore = messageList().props;

    fireEvent.changeText(screen.getByLabelText('Write a message'), 'Typing');

    expect(screen.getByLabelText('Write a message')).toHaveDisplayValue(
      'Typing',
    );
    expect(messageList().props).toBe(propsBefore);
  });

  test('of a deleted patient shows the dentist their messages, from "Deleted user", read-only', async () => {
    await write(world, patient, conversation, 'One', 'Two', 'Three');
    await ok(patient.delete('/me'));
    await startApp({ as: dentist });

    await openThread(/^Deleted user/);

    expect(await screen.findAllByLabelText(/^Deleted user: /)).toHaveLength(3);
    await see(/deleted their account/);
    expect(screen.queryByLabelText('Write a message')).toBeNull();
  });
});

describe('blocking and reporting', () => {
  test('blocking closes the thread until it is unblocked', async () => {
    await startInThread();
    await press('Conversation options');
    await press('Block');
    await see('Block Dr. Ioana Mureșan?');
    await press('Block');

    await see(/^You blocked this conversation/);
    expect(screen.queryByLabelText('Write a message')).toBeNull();

    await press('Unblock');
    await screen.findByLabelText('Write a message');
  });

  test('a thread that the other party blocks says so at once', async () => {
    await startInThread();

    await setBlockedByDentist(true);

    await see(/^Dr. Ioana Mureșan blocked this conversation/);
    expect(screen.queryByLabelText('Write a message')).toBeNull();
  });

  test('a report reaches support with its reason', async () => {
    await startInThread();
    await press('Conversation options');
    await press('Report');
    fireEvent.press(
      await screen.findByRole('radio', { name: 'Spam or advertising' }),
    );
    await press('Send report');

    await see('Report sent. Thank you.');
    expect((await world.emails()).at(-1)).toMatchObject({
      to: 'support@example.com',
      text: expect.stringContaining('Reason: spam'),
    });
  });
});
