import { expect } from 'vitest';
import { ok } from '../support/http';
import { signUpDentist } from '../support/people';
import { test } from '../support/serverTest';
import {
  confirmedVisit,
  requestVisit,
  setStatus,
  walkInVisit,
} from '../support/visits';

async function namesListed(dentist, query = '') {
  const { items } = await ok(dentist.get(`/patients?${query}`));
  return items.map(item => item.fullName);
}

test.for(['toma andrei', '0721 234', '+40 721-234-567', '0040721234567'])(
  '%j finds the patient',
  async (words, { patient, otherPatient, dentist }) => {
    await requestVisit(patient, dentist, '2027-02-01 10:00');
    await requestVisit(otherPatient, dentist, '2027-02-01 11:00');
    expect(
      await namesListed(dentist, `q=${encodeURIComponent(words)}`),
    ).toEqual(['Andrei Toma']);
  },
);

test('a number pasted with invisible marks finds the patient', async ({
  patient,
  dentist,
}) => {
  await requestVisit(patient, dentist, '2027-02-01 10:00');
  const pasted = encodeURIComponent('\u202a0040 721 234 567\u202c');
  expect(await namesListed(dentist, `q=${pasted}`)).toEqual(['Andrei Toma']);
});

test('a dentist cannot find another dentist’s patient', async ({
  world,
  patient,
  dentist,
}) => {
  await confirmedVisit(patient, dentist, '2027-02-01 10:00');
  const otherDentist = await signUpDentist(world);
  expect(await namesListed(otherDentist, 'q=toma')).toEqual([]);
});

test('a dentist cannot open another dentist’s patient', async ({
  world,
  patient,
  dentist,
}) => {
  await confirmedVisit(patient, dentist, '2027-02-01 10:00');
  const otherDentist = await signUpDentist(world);
  expect((await otherDentist.get(`/patients/${patient.id}`)).status).toBe(404);
});

test('a walk-in typed again in another spelling is the same person', async ({
  dentist,
}) => {
  await walkInVisit(dentist, '2027-02-01 10:00', {
    walkInName: 'Ștefan Pop',
    walkInPhone: '0744 111 222',
  });
  await walkInVisit(dentist, '2027-02-02 10:00', {
    walkInName: 'stefan  POP',
    walkInPhone: '+40744111222',
  });
  expect(await namesListed(dentist)).toEqual(['Ștefan Pop']);
});

test('two people who share a phone stay two people', async ({
  patient,
  dentist,
}) => {
  await requestVisit(patient, dentist, '2027-02-01 10:00');
  await walkInVisit(dentist, '2027-02-02 10:00', {
    walkInName: 'Maria Toma',
    walkInPhone: patient.user.phone,
  });
  expect(await namesListed(dentist)).toEqual(['Andrei Toma', 'Maria Toma']);
});

test('the dentist sees a patient’s new name', async ({ patient, dentist }) => {
  await requestVisit(patient, dentist, '2027-02-01 10:00');
  await patient.put('/me', { role: 'patient', fullName: 'Andrei Pop' });
  expect(await namesListed(dentist, 'q=pop')).toEqual(['Andrei Pop']);
});

test('the list is paged by name', async ({ dentist }) => {
  await walkInVisit(dentist, '2027-02-01 10:00', { walkInName: 'Zoe' });
  await walkInVisit(dentist, '2027-02-02 10:00', { walkInName: 'Ana' });
  const { nextCursor } = await ok(dentist.get('/patients?limit=1'));
  expect(await namesListed(dentist, `cursor=${nextCursor}`)).toEqual(['Zoe']);
});

test('only completed appointments count as visits', async ({
  world,
  patient,
  dentist,
}) => {
  const attended = await confirmedVisit(patient, dentist, '2027-02-01 10:00');
  const missed = await confirmedVisit(patient, dentist, '2027-02-01 11:00');
  await confirmedVisit(patient, dentist, '2027-02-08 10:00');
  await world.setTime(missed.endAt);
  await setStatus(dentist, attended, 'completed');
  await setStatus(dentist, missed, 'no_show');

  expect((await dentist.get(`/patients/${patient.id}`)).body).toMatchObject({
    visitCount: 1,
    noShowCount: 1,
    lastVisitAt: attended.startAt,
  });
});

test('a patient’s next visit is the first that has not ended', async ({
  world,
  patient,
  dentist,
}) => {
  const ended = await confirmedVisit(patient, dentist, '2027-02-01 10:00');
  const next = await confirmedVisit(patient, dentist, '2027-02-08 10:00');
  await world.setTime(ended.endAt);
  expect((await dentist.get(`/patients/${patient.id}`)).body.nextVisitAt).toBe(
    next.startAt,
  );
});
