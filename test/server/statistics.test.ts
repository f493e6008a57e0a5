import { expect } from 'vitest';
import { ok } from '../support/http';
import { test } from '../support/serverTest';
import { requestVisit, setStatus, walkInVisit } from '../support/visits';

const statisticsOf = (dentist, query = '') =>
  ok(dentist.get(`/statistics?${query}`));

test('the default range is the last 30 and the next 30 days', async ({
  dentist,
}) => {
  expect(await statisticsOf(dentist)).toMatchObject({
    from: '2026-12-26',
    to: '2027-02-24',
  });
});

test('without appointments there is no cancellation rate', async ({
  dentist,
}) => {
  expect((await statisticsOf(dentist)).cancellationRate).toBeNull();
});

test('the cancellation rate is the cancelled share of all appointments', async ({
  patient,
  dentist,
}) => {
  await setStatus(
    dentist,
    await walkInVisit(dentist, '2027-02-01 09:00'),
    'cancelled',
  );
  await setStatus(
    dentist,
    await requestVisit(patient, dentist, '2027-02-01 10:00'),
    'declined',
  );
  await requestVisit(patient, dentist, '2027-02-01 11:00');
  await walkInVisit(dentist, '2027-02-01 12:00');
  expect((await statisticsOf(dentist)).cancellationRate).toBe(0.25);
});

test('weeks turn at the clinic’s midnight before Monday', async ({
  dentist,
}) => {
  await walkInVisit(dentist, '2027-01-31 23:30');
  await walkInVisit(dentist, '2027-02-01 00:00');
  const { weeks } = await statisticsOf(
    dentist,
    'from=2027-01-27&to=2027-02-07',
  );
  expect(weeks).toMatchObject([
    { weekStart: '2027-01-25', total: 1 },
    { weekStart: '2027-02-01', total: 1 },
  ]);
});

test('a week without appointments is still listed', async ({ dentist }) => {
  const { weeks } = await statisticsOf(
    dentist,
    'from=2027-02-08&to=2027-02-08',
  );
  expect(weeks).toMatchObject([{ weekStart: '2027-02-08', total: 0 }]);
});

test('the range includes its last day', async ({ dentist }) => {
  await walkInVisit(dentist, '2027-02-01 23:30');
  await walkInVisit(dentist, '2027-02-02 00:00');
  expect(
    (await statisticsOf(dentist, 'from=2027-02-01&to=2027-02-01')).total,
  ).toBe(1);
});

test('a range that runs backwards is refused', async ({ dentist }) => {
  expect(
    (await dentist.get('/statistics?from=2027-02-02&to=2027-02-01')).body
      .fields,
  ).toEqual({ to: 'end_before_start' });
});
