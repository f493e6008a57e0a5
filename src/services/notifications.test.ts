import notifee, { AuthorizationStatus, EventType } from '@notifee/react-native';
import { createNotifications } from './notifications';

jest.mock('@notifee/react-native', () =>
  jest.requireActual('@notifee/react-native/jest-mock'),
);

const confirmation = {
  title: 'Appointment confirmed',
  body: '01.02.2027 10:00',
  data: { kind: 'status', appointmentId: 'visit-1', notificationId: 'entry-1' },
};
const message = {
  title: 'Ana Pop',
  body: 'New message',
  data: { kind: 'message', conversationId: 'thread-1' },
};

let milliseconds = 0;
const clock = { now: () => new Date((milliseconds += 1)) };
const listener = jest.fn();
let notifications;

beforeEach(() => {
  jest.clearAllMocks();
  setPermission(AuthorizationStatus.AUTHORIZED);
  notifee.getInitialNotification.mockResolvedValue(null);
  notifications = createNotifications(clock);
});

function setPermission(authorizationStatus) {
  notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus });
  notifee.requestPermission.mockResolvedValue({ authorizationStatus });
}

async function display(push) {
  await notifications.display(push);
  return notifee.displayNotification.mock.lastCall[0];
}

function emit(registration, notification, type = EventType.PRESS) {
  const [handler] = registration.mock.lastCall;
  return handler({ type, detail: { notification } });
}

describe('permission', () => {
  test('is not asked for at launch', () => {
    expect(notifee.requestPermission).not.toHaveBeenCalled();
  });

  test.each([
    ['AUTHORIZED', true],
    ['DENIED', false],
  ])('the answer %s gives %s', async (answer, allowed) => {
    setPermission(AuthorizationStatus[answer]);
    expect(await notifications.requestPermission()).toBe(allowed);
  });

  test('when denied, nothing is displayed', async () => {
    setPermission(AuthorizationStatus.DENIED);
    await notifications.display(message);
    expect(notifee.displayNotification).not.toHaveBeenCalled();
  });
});

describe('display', () => {
  test('channels take the names handed in', async () => {
    await notifications.createChannels({
      appointments: 'Programări',
      messages: 'Mesaje',
    });
    expect(notifee.createChannels.mock.lastCall[0]).toMatchObject([
      { id: 'appointments', name: 'Programări' },
      { id: 'messages', name: 'Mesaje' },
    ]);
  });

  test('messages and appointments use their own channels', async () => {
    expect((await display(message)).android.channelId).toBe('messages');
    expect((await display(confirmation)).android.channelId).toBe(
      'appointments',
    );
  });

  test('later news of an appointment replaces the earlier', async () => {
    const earlier = await display(confirmation);
    const later = await display({
      ...confirmation,
      data: { ...confirmation.data, notificationId: 'entry-2' },
    });
    expect(later.id).toBe(earlier.id);
  });

  test('a failure reaches the caller', async () => {
    notifee.displayNotification.mockRejectedValueOnce(new Error('No channel'));
    await expect(notifications.display(message)).rejects.toThrow('No channel');
  });

  test('signing out removes what is displayed', async () => {
    await notifications.clear();
    expect(notifee.cancelAllNotifications).toHaveBeenCalled();
  });
});

describe('taps', () => {
  test.each(['onForegroundEvent', 'onBackgroundEvent'])(
    'a tap through %s gives its record',
    async registration => {
      notifications.onTap(listener);
      await emit(notifee[registration], await display(confirmation));
      expect(listener.mock.calls).toEqual([[confirmation.data]]);
    },
  );

  test('the tap that starts the app waits until the app listens', async () => {
    notifee.getInitialNotification.mockResolvedValue({
      notification: await display(message),
    });
    const restarted = createNotifications(clock);
    expect(await new Promise(restarted.onTap)).toEqual(message.data);
  });

  test('a starting tap that also comes as an event is delivered once', async () => {
    const notification = await display(message);
    notifee.getInitialNotification.mockResolvedValue({ notification });
    createNotifications(clock).onTap(listener);
    await emit(notifee.onBackgroundEvent, notification);
    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('subscribing again does not repeat a tap', async () => {
    await emit(notifee.onBackgroundEvent, await display(message));
    const unsubscribe = notifications.onTap(listener);
    unsubscribe();
    notifications.onTap(listener);
    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('a second message in a thread can be tapped too', async () => {
    notifications.onTap(listener);
    await emit(notifee.onForegroundEvent, await display(message));
    await emit(notifee.onForegroundEvent, await display(message));
    expect(listener).toHaveBeenCalledTimes(2);
  });

  test('swiping a notification away opens nothing', async () => {
    notifications.onTap(listener);
    await emit(
      notifee.onForegroundEvent,
      await display(message),
      EventType.DISMISSED,
    );
    expect(listener).not.toHaveBeenCalled();
  });

  test('a waiting tap does not reach the next user', async () => {
    await emit(notifee.onBackgroundEvent, await display(message));
    await notifications.clear();
    notifications.onTap(listener);
    expect(listener).not.toHaveBeenCalled();
  });
});
