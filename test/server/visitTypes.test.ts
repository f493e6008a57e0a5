import { expect } from 'vitest';
import { ok } from '../support/http';
import { signUpDentist } from '../support/people';
import { test } from '../support/serverTest';
import { at } from '../support/times';
import {
  freeStarts,
  reload,
  requestVisit,
  span,
  tryRequest,
  walkInVisit,
} from '../support/visits';

const WHEN = '2027-02-01 10:00';

const addRootCanal = dentist =>
  ok(
    dentist.post('/visit-types', {
      name: 'Root canal',
      minutes: 90,
      price: 650,
    }),
  );

test('a visitor sees the visit types on the dentist’s detail', async ({
  visitor,
  dentist,
}) => {
  const visitType = await addRootCanal(dentist);
  expect(
    (await visitor.get(`/dentists/${dentist.id}`)).body.visitTypes,
  ).toEqual([visitType]);
});

test('only starts where the whole visit fits are offered', async ({
  world,
  visitor,
}) => {
  const dentist = await signUpDentist(world, {
    workingHours: [{ weekday: 1, start: '09:00', end: '12:30' }],
  });
  const { id } = await addRootCanal(dentist);
  await walkInVisit(dentist, WHEN);
  expect(
    await freeStarts(visitor, dentist, '2027-02-01', `&visitTypeId=${id}`),
  ).toEqual([at('2027-02-01 10:30'), at('2027-02-01 11:00')]);
});

test('a request takes its length from the visit type', async ({
  patient,
  dentist,
}) => {
  const { id } = await addRootCanal(dentist);
  expect(
    await requestVisit(patient, dentist, WHEN, { visitTypeId: id }),
  ).toMatchObject(span(WHEN, 90));
});

test('a dentist’s booking without an end takes it from the visit type', async ({
  dentist,
}) => {
  const { id } = await addRootCanal(dentist);
  expect(
    await walkInVisit(dentist, WHEN, { visitTypeId: id, endAt: undefined }),
  ).toMatchObject(span(WHEN, 90));
});

test('another dentist’s visit type cannot be booked', async ({
  world,
  patient,
  dentist,
}) => {
  const { id } = await addRootCanal(await signUpDentist(world));
  expect(
    (await tryRequest(patient, dentist, WHEN, { visitTypeId: id })).status,
  ).toBe(404);
});

test('an appointment shows the name and price of its type', async ({
  patient,
  dentist,
}) => {
  const { id } = await addRootCanal(dentist);
  const visit = await requestVisit(patient, dentist, WHEN, { visitTypeId: id });
  expect(visit.visitType).toEqual({ name: 'Root canal', price: 650 });
});

test('editing a type leaves an appointment as it was booked', async ({
  patient,
  dentist,
}) => {
  const { id } = await addRootCanal(dentist);
  const visit = await requestVisit(patient, dentist, WHEN, { visitTypeId: id });
  await ok(
    dentist.put(`/visit-types/${id}`, {
      name: 'Endodontics',
      minutes: 60,
      price: 900,
    }),
  );
  expect(await reload(patient, visit)).toEqual(visit);
});

test('removing a type leaves an appointment as it was booked', async ({
  patient,
  dentist,
}) => {
  const { id } = await addRootCanal(dentist);
  const visit = await requestVisit(patient, dentist, WHEN, { visitTypeId: id });
  await ok(dentist.delete(`/visit-types/${id}`));
  expect(await reload(patient, visit)).toEqual(visit);
});
