import { expect } from 'vitest';
import { ok } from '../support/http';
import { test } from '../support/serverTest';
import {
  confirmedVisit,
  reload,
  requestVisit,
  setStatus,
  tryRequest,
} from '../support/visits';

const WHEN = '2027-02-01 10:00';

async function forChild(patient) {
  const { id } = await ok(
    patient.post('/family-members', {
      fullName: 'Ilinca Toma',
      birthYear: 2018,
    }),
  );
  return { familyMemberId: id };
}

test('the dentist sees who a visit is for, and who booked it', async ({
  patient,
  dentist,
}) => {
  const visit = await requestVisit(
    patient,
    dentist,
    WHEN,
    await forChild(patient),
  );
  expect((await reload(dentist, visit)).patient).toMatchObject({
    fullName: 'Ilinca Toma',
    birthYear: 2018,
    bookedBy: 'Andrei Toma',
  });
});

test('a relative has a history of their own', async ({
  world,
  patient,
  dentist,
}) => {
  const visit = await confirmedVisit(
    patient,
    dentist,
    WHEN,
    await forChild(patient),
  );
  await world.setTime(visit.endAt);
  await setStatus(dentist, visit, 'completed');
  expect((await dentist.get('/patients')).body.items).toMatchObject([
    { fullName: 'Andrei Toma', visitCount: 0 },
    { fullName: 'Ilinca Toma', visitCount: 1 },
  ]);
});

test('the account holder gets the notice, which names the relative', async ({
  world,
  patient,
  dentist,
}) => {
  await confirmedVisit(patient, dentist, WHEN, await forChild(patient));
  await world.deliverNotices();
  expect(await world.texts()).toEqual([
    {
      phone: patient.user.phone,
      text: expect.stringContaining('confirmed (for Ilinca Toma)'),
    },
  ]);
});

test('the limit of three requests covers the whole family', async ({
  patient,
  dentist,
}) => {
  await Promise.all(
    [1, 2, 3].map(day =>
      requestVisit(patient, dentist, `2027-02-0${day} 09:00`),
    ),
  );
  expect(
    (await tryRequest(patient, dentist, WHEN, await forChild(patient))).body
      .code,
  ).toBe('too_many_pending');
});

test('nobody can book for another account’s relative', async ({
  patient,
  otherPatient,
  dentist,
}) => {
  expect(
    (await tryRequest(otherPatient, dentist, WHEN, await forChild(patient)))
      .status,
  ).toBe(404);
});

test('the dentist sees a relative’s corrected name', async ({
  patient,
  dentist,
}) => {
  const visit = await requestVisit(
    patient,
    dentist,
    WHEN,
    await forChild(patient),
  );
  await patient.put(`/family-members/${visit.familyMemberId}`, {
    fullName: 'Ilinca Maria Toma',
  });
  expect((await reload(dentist, visit)).patient.fullName).toBe(
    'Ilinca Maria Toma',
  );
});

test('removing a relative leaves their appointment standing', async ({
  patient,
  dentist,
}) => {
  const visit = await confirmedVisit(
    patient,
    dentist,
    WHEN,
    await forChild(patient),
  );
  await ok(patient.delete(`/family-members/${visit.familyMemberId}`));
  expect(await reload(dentist, visit)).toEqual(visit);
});
