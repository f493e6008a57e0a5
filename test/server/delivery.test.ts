import { expect } from 'vitest';
import {
  deliveredTexts,
  deliveredPushes,
  deliveryLog,
} from '../support/notices';
import { registerDevice } from '../support/people';
import { test } from '../support/serverTest';
import { confirmedVisit, setStatus, walkInVisit } from '../support/visits';

const WHEN = '2027-02-01 10:00';

const lastWords = texts => texts.map(text => text.split(' ').at(-1));

async function secondsUntilRetry(world) {
  const [{ seconds }] = await world.sql(
    'select round(extract(epoch from run_at - created_at))::integer as seconds from graphile_worker.jobs',
  );
  return seconds;
}

const textedWalkIn = dentist =>
  walkInVisit(dentist, WHEN, { walkInPhone: '0744111222' });

test('retries come after 30 seconds, 5 minutes and 30 minutes', async ({
  world,
  dentist,
}) => {
  world.smsSender.state = 'down';
  await textedWalkIn(dentist);
  const delays = [];
  for (const minutes of [0, 1, 5]) {
    await world.deliverNotices(minutes);
    delays.push(await secondsUntilRetry(world));
  }
  expect(delays).toEqual([30, 300, 1800]);
});

test('after four attempts a send is logged as failed', async ({
  world,
  dentist,
}) => {
  world.smsSender.state = 'down';
  await textedWalkIn(dentist);
  for (let round = 0; round < 5; round++) {
    await world.deliverNotices(30);
  }
  expect(world.smsSender.attempts).toBe(4);
  expect(await deliveryLog(world, 'sms')).toMatchObject([
    { status: 'failed', failure: 'undelivered' },
  ]);
});

test('a short outage loses no SMS', async ({ world, dentist }) => {
  world.smsSender.state = 'down';
  await textedWalkIn(dentist);
  await world.deliverNotices();
  world.smsSender.state = 'up';
  expect(await deliveredTexts(world, 1)).toHaveLength(1);
});

test('a short outage loses no push', async ({ world, patient, dentist }) => {
  world.pushSender.isDown = true;
  await registerDevice(patient);
  await confirmedVisit(patient, dentist, WHEN);
  await world.deliverNotices();
  world.pushSender.isDown = false;
  expect(await deliveredPushes(world, 1)).toHaveLength(1);
});

test('a retried SMS does not repeat the push', async ({
  world,
  patient,
  dentist,
}) => {
  world.smsSender.state = 'down';
  await registerDevice(patient);
  await confirmedVisit(patient, dentist, WHEN);
  await world.deliverNotices();
  expect(await deliveredPushes(world, 1)).toHaveLength(1);
});

test('a sender that hangs is given up on and tried again', async ({
  world,
  dentist,
}) => {
  world.smsSender.state = 'hanging';
  await textedWalkIn(dentist);
  await world.deliverNotices();
  world.smsSender.state = 'up';
  expect(await deliveredTexts(world, 1)).toHaveLength(1);
});

test('a change is answered before any sender is called', async ({
  world,
  patient,
  dentist,
}) => {
  world.smsSender.state = 'hanging';
  const visit = await confirmedVisit(patient, dentist, WHEN);
  expect([visit.status, world.smsSender.attempts]).toEqual(['confirmed', 0]);
});

test('a confirmation that a cancellation overtook is never sent', async ({
  world,
  dentist,
}) => {
  world.smsSender.state = 'down';
  const visit = await textedWalkIn(dentist);
  await world.deliverNotices();
  world.smsSender.state = 'up';
  await setStatus(dentist, visit, 'cancelled');

  expect(lastWords(await deliveredTexts(world, 1))).toEqual(['cancelled']);
  expect((await deliveryLog(world, 'sms'))[0]).toMatchObject({
    status: 'failed',
    failure: 'overtaken',
  });
});

test('two quick changes are told in order, even when the second job runs first', async ({
  world,
  dentist,
}) => {
  const visit = await textedWalkIn(dentist);
  await world.sql(
    'select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), priority => 10)',
  );
  await setStatus(dentist, visit, 'cancelled');
  expect(lastWords(await deliveredTexts(world))).toEqual([
    'confirmed',
    'cancelled',
  ]);
});

test('a job that a killed process held runs again', async ({
  world,
  dentist,
}) => {
  await textedWalkIn(dentist);
  await world.sql(
    "update graphile_worker._private_jobs set locked_by = 'killed', locked_at = now() - interval '4 minutes'",
  );
  await world.runJob('releaseAbandoned');
  expect(await deliveredTexts(world)).toHaveLength(1);
});

test('a retry goes to the number that the patient has corrected meanwhile', async ({
  world,
  patient,
  dentist,
}) => {
  world.smsSender.state = 'down';
  await confirmedVisit(patient, dentist, WHEN);
  await world.deliverNotices();
  await patient.put('/me', { ...patient.user, phone: '0744111222' });
  world.smsSender.state = 'up';
  await world.deliverNotices(1);
  expect(await world.texts()).toMatchObject([{ phone: '+40744111222' }]);
});
