import { act, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { startConversation, unreadOf, write } from '../../support/chatting';
import { ok } from '../../support/http';
import { signIn, signUpDentist, signUpPatient } from '../../support/people';
import { at } from '../../support/times';
import { confirmedVisit, requestVisit, setStatus } from '../../support/visits';
import { startApp, world } from '../support/app';
import { gone, press, see, type } from '../support/user';

const REASON = 'A chipped tooth';
let patient, dentist;

beforeEach(async () => {
  [patient, dentist] = await Promise.all([
    signUpPatient(world),
    signUpDentist(world, { recallMonths: 6 }),
  ]);
});

const confirmVisit = () =>
  confirmedVisit(patient, dentist, '2027-02-01 10:00', { reason: REASON });
const devices = () =>
  world.sql('select token, platform, user_id from device_tokens');
const unreadCount = async person =>
  (await ok(person.get('/counters'))).notifications;

async function startRegistered(person, permission = 'granted') {
  const app = await startApp({ as: person });
  app.device.notifications.permission = permission;
  return { ...app, notifications: app.device.notifications };
}

async function nextPush({ notifications }) {
  await world.deliverNotices();
  await waitFor(() => expect(notifications.displayed).not.toEqual([]));
  return notifications.displayed[0];
}

describe('the list', () => {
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
});

describe('pushes', () => {
  test('the phone registers the same token for each user who signs in', async () => {
    const app = await startRegistered(patient);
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
    const { notifications } = await startRegistered(patient, 'notAsked');
    await press('Messages');
    await press(/No messages yet/);
    await type('Write a message', 'Hello');
    expect(notifications.permission).toBe('notAsked');

    await press('Send');

    await waitFor(() => expect(notifications.permission).toBe('granted'));
  });

  test('a push is displayed by the phone', async () => {
    const app = await startRegistered(patient);

    await confirmVisit();

    expect(await nextPush(app)).toMatchObject({
      title: 'Appointment confirmed',
      body: 'Appointment on 01.02.2027 10:00 with Dr. Ioana Mureșan: confirmed',
    });
  });

  test('without permission, a notification shows in the app only', async () => {
    const { notifications } = await startRegistered(patient, 'denied');

    await confirmVisit();
    await world.deliverNotices();

    await press('Notifications, 1 new');
    await see('Appointment confirmed');
    await see(/they appear only here/);
    expect(notifications.displayed).toEqual([]);
  });

  test('a refused permission leads to the phone’s settings', async () => {
    await startRegistered(patient, 'denied');
    await press('Notifications');

    await press('Allow notifications');

    await see('Open phone settings');
  });

  describe('with a thread open', () => {
    let app, conversation;

    beforeEach(async () => {
      conversation = await startConversation(patient, dentist);
      await write(world, patient, conversation, 'Good morning');
      app = await startRegistered(patient);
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

  test('a tap opens the record and marks its notification read', async () => {
    const app = await startRegistered(patient);
    await confirmVisit();
    const push = await nextPush(app);

    act(() => app.notifications.tap(push));

    await see(REASON);
    await waitFor(async () => expect(await unreadCount(patient)).toBe(0));
  });

  test('a tap from the background opens the thread, which turns read', async () => {
    const conversation = await startConversation(patient, dentist);
    const app = await startRegistered(dentist);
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
    const app = await startRegistered(patient);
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

  test('displayed pushes are cleared when the sign-in ends', async () => {
    const app = await startRegistered(patient);
    await confirmVisit();
    await nextPush(app);

    await ok(patient.post('/auth/logout'));

    await waitFor(() => expect(app.notifications.displayed).toEqual([]));
  });
});
