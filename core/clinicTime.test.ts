import installedRules from 'moment-timezone/data/packed/latest.json';
import { expect, test } from 'vitest';
import { clinicDateOf, intervalOfDates, mondayOf } from './clinicTime';
import { HOUR } from './time';
import timezoneRules from './timezoneRules.json';

test('the clinic’s date turns before the date in UTC does', () => {
  expect(clinicDateOf('2027-01-31T22:30:00Z', 'Europe/Bucharest')).toBe(
    '2027-02-01',
  );
});

test('a Sunday belongs to the week that began six days before', () => {
  expect(mondayOf('2027-01-03')).toBe('2026-12-28');
});

test.each([
  ['2027-03-28', 23],
  ['2027-10-31', 25],
  ['2099-10-25', 25],
])('%s lasts %i hours in Bucharest', (date, hours) => {
  const { start, end } = intervalOfDates(date, date, 'Europe/Bucharest');
  expect((end - start) / HOUR).toBe(hours);
});

test('`npm run timezones` has been run since moment-timezone was updated', () => {
  expect(timezoneRules.version).toBe(installedRules.version);
});
