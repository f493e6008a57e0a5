import { ok } from '../../support/http';
import { startApp, world } from './app';
import { eventually } from './user';

export async function startWithPermission(person, permission = 'granted') {
  const app = await startApp({ as: person });
  app.device.notifications.permission = permission;
  return { ...app, notifications: app.device.notifications };
}

export async function nextPush({ notifications }) {
  await world.deliverNotices();
  await eventually(() => expect(notifications.displayed).not.toEqual([]));
  return notifications.displayed[0];
}

export async function unreadCount(person) {
  return (await ok(person.get('/counters'))).notifications;
}
