import { expect } from 'vitest';
import { ok } from '../support/http';
import { test } from '../support/serverTest';
import { at } from '../support/times';
import {
  confirmedVisit,
  requestVisit,
  setStatus,
  walkInVisit,
} from '../support/visits';

async function startsListed(person, query) {
  const { items } = await ok(person.get(`/appointments?${query}`));
  return items.map(item => item.startAt);
}

test('a visit under way is still upcoming', async ({
  world,
  patient,
  dentist,
}) => {
  const { startAt } = await confirmedVisit(
    patient,
    dentist,
    '2027-02-01 10:00',
  );
  await world.setTime(at('2027-02-01 10:15'));
  expect(await startsListed(patient, 'view=upcoming')).toEqual([startAt]);
});

test('history holds ended and cancelled visits, newest first', async ({
  world,
  patient,
  dentist,
}) => {
  const ended = await confirmedVisit(patient, dentist, '2027-02-01 10:00');
  const cancelled = await setStatus(
    patient,
    await requestVisit(patient, dentist, '2027-02-08 10:00'),
    'cancelled',
  );
  await confirmedVisit(patient, dentist, '2027-02-09 10:00');
  await world.setTime(ended.endAt);
  expect(await startsListed(patient, 'view=history')).toEqual([
    cancelled.startAt,
    ended.startAt,
  ]);
});

test('only confirmed visits that have ended are to be marked', async ({
  world,
  dentist,
}) => {
  const ended = await walkInVisit(dentist, '2027-02-01 10:00');
  await walkInVisit(dentist, '2027-02-01 10:30');
  await world.setTime(ended.endAt);
  expect(await startsListed(dentist, 'view=toMark')).toEqual([ended.startAt]);
});

test('a range of dates runs from the clinic’s midnight to its midnight', async ({
  dentist,
}) => {
  for (const when of [
    '2027-01-31 23:30',
    '2027-02-01 00:00',
    '2027-02-02 23:30',
    '2027-02-03 00:00',
  ]) {
    await walkInVisit(dentist, when);
  }
  expect(await startsListed(dentist, 'from=2027-02-01&to=2027-02-02')).toEqual([
    at('2027-02-01 00:00'),
    at('2027-02-02 23:30'),
  ]);
});

test.for([
  ['oldest', '2027-02-03 10:00'],
  ['newest', '2027-02-01 10:00'],
])(
  'the page after the two %s holds the visit on %s',
  async ([order, when], { dentist }) => {
    await Promise.all(
      [1, 2, 3].map(day => walkInVisit(dentist, `2027-02-0${day} 10:00`)),
    );
    const { nextCursor } = await ok(
      dentist.get(`/appointments?limit=2&order=${order}`),
    );
    expect(
      await startsListed(dentist, `order=${order}&cursor=${nextCursor}`),
    ).toEqual([at(when)]);
  },
);

test('a range of instants may mix offsets', async ({ dentist }) => {
  const { startAt } = await walkInVisit(dentist, '2027-02-02 00:15');
  const range = new URLSearchParams({
    from: '2027-02-02T00:00:00+02:00',
    to: '2027-02-01T23:00:00Z',
  });
  expect(await startsListed(dentist, range)).toEqual([startAt]);
});
