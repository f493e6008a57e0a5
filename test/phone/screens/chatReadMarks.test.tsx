import { screen, waitFor } from '@testing-library/react-native';
import {
  readAll,
  storedMessages,
  unreadOf,
  write,
} from '../../support/chatting';
import { startApp, world } from '../support/app';
import { arrangeChat, send, startInThread } from '../support/chatSteps';
import { press, see } from '../support/user';

let dentist, patient, conversation;

beforeEach(async () => {
  ({ dentist, patient, conversation } = await arrangeChat());
});

test('a sent message turns read when the other party reads it', async () => {
  await startInThread(patient);
  await send('Hello');
  await screen.findByLabelText('You: Hello, 08:00, sent');

  await readAll(world, dentist, conversation);

  await screen.findByLabelText('You: Hello, 08:00, read');
});

test('a message received in the background stays unread until the app returns', async () => {
  const app = await startInThread(patient);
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
