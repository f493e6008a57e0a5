import { screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { startConversation, write } from '../../support/chatting';
import { ok } from '../../support/http';
import { signUpDentist, signUpPatient } from '../../support/people';
import { confirmedVisit } from '../../support/visits';
import { world } from '../support/app';
import { nextPush, startWithPermission } from '../support/pushSteps';
import { press, see, type } from '../support/user';

let dentist, patient;

beforeEach(async () => {
  [dentist, patient] = await Promise.all([
    signUpDentist(world),
    signUpPatient(world),
  ]);
});

const confirmVisit = () => confirmedVisit(patient, dentist, '2027-02-01 10:00');
const devices = () =>
  world.sql('select token, platform, user_id from device_tokens');

test('the phone registers the same token for each user who signs in', async () => {
  const app = await startWithPermission(patient);
  const [{ token }] = await devices();

  await app.device.keychain.save(dentist.token);
  await app.restart();

  await waitFor(async () =>
    expect(await devices()).toEqual([
      { token, platform: Platform.OS, user_id: dentist.id },
    ]),
  );
});

test('permission is asked after the first message, not at launch', async () => {
  await startConversation(patient, dentist);
  const { notifications } = await startWithPermission(patient, 'notAsked');
  await press('Messages');
  await press(/No messages yet/);
  await type('Write a message', 'Hello');
  expect(notifications.permission).toBe('notAsked');

  await press('Send');

  await waitFor(() => expect(notifications.permission).toBe('granted'));
});

test('a push is displayed by the phone', async () => {
  const app = await startWithPermission(patient);

  await confirmVisit();

  expect(await nextPush(app)).toMatchObject({
    title: 'Appointment confirmed',
    body: 'Appointment on 01.02.2027 10:00 with Dr. Ioana Mureșan: confirmed',
  });
});

test('without permission, a notification shows in the app only', async () => {
  const { notifications } = await startWithPermission(patient, 'denied');

  await confirmVisit();
  await world.deliverNotices();

  await press('Notifications, 1 new');
  await see('Appointment confirmed');
  await see(/they appear only here/);
  expect(notifications.displayed).toEqual([]);
});

test('a refused permission leads to the phone’s settings', async () => {
  await startWithPermission(patient, 'denied');
  await press('Notifications');

  await press('Allow notifications');

  await see('Open phone settings');
});

describe('with a thread open', () => {
  let app, conversation;

  beforeEach(async () => {
    conversation = await startConversation(patient, dentist);
    await write(world, patient, conversation, 'Good morning');
    app = await startWithPermission(patient);
    await press('Messages');
    await press(/Good morning/);
    await screen.findByLabelText(/^You: Good morning/);
  });

  test('its messages show no banner', async () => {
    await write(world, dentist, conversation, 'Hello');
    await world.deliverNotices();

    await confirmVisit();

    expect(await nextPush(app)).toMatchObject({
      title: 'Appointment confirmed',
    });
    expect(await world.pushes()).toMatchObject([
      { title: 'New message' },
      { title: 'Appointment confirmed' },
    ]);
  });

  test('its messages show a banner once the app is in the background', async () => {
    app.setAppState('background');

    await write(world, dentist, conversation, 'Hello');

    expect(await nextPush(app)).toMatchObject({ title: 'New message' });
  });
});

test('displayed pushes are cleared when the sign-in ends', async () => {
  const app = await startWithPermission(patient);
  await confirmVisit();
  await nextPush(app);

  await ok(patient.post('/auth/logout'));

  await waitFor(() => expect(app.notifications.displayed).toEqual([]));
});
