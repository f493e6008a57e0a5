import { ok } from '../../support/http';
import { startApp } from './app';
import { press, see, textsLike } from './user';

export const MONDAY_MORNINGS = [{ weekday: 1, start: '09:00', end: '12:00' }];

export const chooseToday = time => press(`Today, 25 Jan, ${time}`);

export const shownTimes = () => textsLike(/^\d\d:\d\d$/);

export async function openCalendar() {
  await press('Dr. Ioana Mureșan');
  await press('View calendar');
}

export async function sendRequest() {
  await press('Send request');
  await see('Requested');
}

export async function openAppointments(patient) {
  const app = await startApp({ as: patient });
  await press('Appointments');
  return app;
}

export async function appointmentsOf(person) {
  return (await ok(person.get('/appointments'))).items;
}
