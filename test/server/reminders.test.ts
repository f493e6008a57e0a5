import { describe, expect } from 'vitest';
import { registerDevice } from '../support/people';
import { deliveredTexts, forgetNotices } from '../support/notices';
import { test } from '../support/serverTest';
import { at } from '../support/times';
import {
  confirmedVisit,
  reload,
  requestVisit,
  setStatus,
  span,
} from '../support/visits';

async function bookedVisit(world, patient, dentist, when = '2027-02-02 10:00') {
  const visit = await confirmedVisit(patient, dentist, when);
  await forgetNotices(world);
  await registerDevice(patient);
  return visit;
}

async function runReminders(world, now) {
  await world.setTime(at(now));
  await world.runJob('reminders');
}

describe('acceptance checks', () => {
  test('Reminder', async ({ world, patient, dentist }) => {
    const visit = await bookedVisit(world, patient, dentist);

    await runReminders(world, '2027-02-01 09:30');
    await runReminders(world, '2027-02-01 09:30');

    expect(await deliveredTexts(world)).toEqual([
      'Reminder: appointment on 02.02.2027 10:00 with Dr. Ioana Mureșan',
    ]);
    expect(await world.pushes()).toHaveLength(1);
    expect((await reload(patient, visit)).reminderSentAt).toBe(
      at('2027-02-01 09:30'),
    );
  });
});

test('two workers remind once of a visit on the day the clocks change', async ({
  world,
  patient,
  dentist,
}) => {
  const visit = await bookedVisit(world, patient, dentist);
  await dentist.patch(`/appointments/${visit.id}`, span('2027-03-28 10:00'));
  await forgetNotices(world);

  await Promise.all([
    runReminders(world, '2027-03-27 08:30'),
    runReminders(world, '2027-03-27 08:30'),
  ]);

  expect(await deliveredTexts(world)).toEqual([
    expect.stringContaining('28.03.2027 10:00'),
  ]);
  expect(await world.pushes()).toHaveLength(1);
});

test.for([
  ['more than 25 hours before', 0, '2027-02-01 08:59'],
  ['after an outage, three hours before', 1, '2027-02-02 07:00'],
  ['after an outage, less than two hours before', 0, '2027-02-02 08:01'],
])(
  'a run %s sends %i reminders',
  async ([, count, now], { world, patient, dentist }) => {
    await bookedVisit(world, patient, dentist);
    await runReminders(world, now);
    expect(await deliveredTexts(world)).toHaveLength(count);
  },
);

test('a visit confirmed on its own day gets no reminder', async ({
  world,
  patient,
  dentist,
}) => {
  await bookedVisit(world, patient, dentist, '2027-01-25 16:00');
  await runReminders(world, '2027-01-25 09:00');
  expect(await deliveredTexts(world)).toEqual([]);
});

test('a request gets no reminder', async ({ world, patient, dentist }) => {
  await requestVisit(patient, dentist, '2027-02-02 10:00');
  await runReminders(world, '2027-02-01 09:30');
  expect(await deliveredTexts(world)).toEqual([]);
});

test('a visit that moves after its reminder is reminded of again', async ({
  world,
  patient,
  dentist,
}) => {
  const visit = await bookedVisit(world, patient, dentist);
  await runReminders(world, '2027-02-01 09:30');
  await dentist.patch(`/appointments/${visit.id}`, span('2027-02-05 10:00'));
  await forgetNotices(world);
  await runReminders(world, '2027-02-04 09:30');
  expect(await deliveredTexts(world)).toEqual([
    expect.stringContaining('Reminder: appointment on 05.02.2027'),
  ]);
});

test('a reminder does not outlive its visit', async ({
  world,
  patient,
  dentist,
}) => {
  const visit = await bookedVisit(world, patient, dentist);
  world.smsSender.state = 'down';
  await runReminders(world, '2027-02-01 09:30');
  await world.deliverNotices();

  world.smsSender.state = 'up';
  await setStatus(patient, visit, 'cancelled');

  expect(await deliveredTexts(world, 1)).toEqual([
    'Appointment on 02.02.2027 10:00 with Dr. Ioana Mureșan: cancelled',
  ]);
});

test('a visit that only gets longer is not reminded of again', async ({
  world,
  patient,
  dentist,
}) => {
  const visit = await bookedVisit(world, patient, dentist);
  await runReminders(world, '2027-02-01 09:30');
  await dentist.patch(
    `/appointments/${visit.id}`,
    span('2027-02-02 10:00', 60),
  );
  await forgetNotices(world);
  await runReminders(world, '2027-02-01 10:30');
  expect(await deliveredTexts(world)).toEqual([]);
});
