import { waitFor } from '@testing-library/react-native';
import { startConversation, write } from '../../support/chatting';
import { signIn, signUpDentist, signUpPatient } from '../../support/people';
import { at } from '../../support/times';
import { confirmedVisit, requestVisit, setStatus } from '../../support/visits';
import { startApp, world } from '../support/app';
import { unreadCount } from '../support/pushSteps';
import { gone, press, see } from '../support/user';

const REASON = 'A chipped tooth';

let dentist, patient;

beforeEach(async () => {
  [dentist, patient] = await Promise.all([
    signUpDentist(world, { recallMonths: 6 }),
    signUpPatient(world),
  ]);
});

const confirmVisit = () =>
  confirmedVisit(patient, dentist, '2027-02-01 10:00', { reason: REASON });

test('starts empty', async () => {
  await startApp({ as: patient });

  await press('Notifications');

  await see('No notifications yet');
});

test('a status change opens its appointment and turns read', async () => {
  await startApp({ as: patient });
  await confirmVisit();
  await press('Notifications, 1 new');

  await press(/^Unread, Appointment confirmed/);

  await see(REASON);
  await waitFor(async () => expect(await unreadCount(patient)).toBe(0));
});

test('a request opens for the dentist to answer', async () => {
  await requestVisit(patient, dentist, '2027-02-01 10:00', {
    reason: REASON,
  });
  await startApp({ as: dentist });
  await press('Notifications, 1 new');

  await press(/^Unread, New request/);

  await see(REASON);
  await see('Accept');
});

test('a recall opens that dentist’s free times', async () => {
  const visit = await confirmVisit();
  await world.setTime(at('2027-02-01 11:00'));
  await setStatus(dentist, visit, 'completed');
  await world.setTime(at('2027-08-02 10:00'));
  await world.runJob('recalls');
  await startApp({ as: await signIn(world, patient.email) });
  await press(/^Notifications/);

  await press(/Time for a check-up/);

  await see('Choose a time');
  await see('Dr. Ioana Mureșan');
});

test('all can be marked read at once', async () => {
  await confirmVisit();
  await write(
    world,
    dentist,
    await startConversation(patient, dentist),
    'One',
    'Two',
  );
  await startApp({ as: patient });
  await press('Notifications, 2 new');
  await see('2 unread');

  await press('Mark all as read');

  await gone('2 unread');
  expect(await unreadCount(patient)).toBe(0);
});
