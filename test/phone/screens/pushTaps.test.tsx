import { act, screen, waitFor } from '@testing-library/react-native';
import { startConversation, unreadOf, write } from '../../support/chatting';
import { signUpDentist, signUpPatient } from '../../support/people';
import { confirmedVisit } from '../../support/visits';
import { world } from '../support/app';
import {
  nextPush,
  startWithPermission,
  unreadCount,
} from '../support/pushSteps';
import { press, see } from '../support/user';

const REASON = 'A chipped tooth';

let dentist, patient;

beforeEach(async () => {
  [dentist, patient] = await Promise.all([
    signUpDentist(world),
    signUpPatient(world),
  ]);
});

const confirmVisit = () =>
  confirmedVisit(patient, dentist, '2027-02-01 10:00', { reason: REASON });

test('a tap opens the record and marks its notification read', async () => {
  const app = await startWithPermission(patient);
  await confirmVisit();
  const push = await nextPush(app);

  act(() => app.notifications.tap(push));

  await see(REASON);
  await waitFor(async () => expect(await unreadCount(patient)).toBe(0));
});

test('a tap from the background opens the thread, which turns read', async () => {
  const conversation = await startConversation(patient, dentist);
  const app = await startWithPermission(dentist);
  app.setAppState('background');
  await write(world, patient, conversation, 'Hello');
  const push = await nextPush(app);

  act(() => app.notifications.tap(push));
  app.setAppState('active');

  await screen.findByLabelText('Andrei Toma: Hello, 08:00');
  await waitFor(async () =>
    expect(await unreadOf(dentist, conversation)).toBe(0),
  );
});

test('a tap that starts the app opens the record once, above the home screen', async () => {
  const app = await startWithPermission(patient);
  await confirmVisit();
  const push = await nextPush(app);

  // The app is down from the first line of `restart` until it has read its storage.
  const restarted = app.restart();
  app.notifications.tap(push);
  await restarted;

  await see(REASON);
  await press('Back');
  await see('Find a dentist');
});
