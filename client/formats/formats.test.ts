import { expect, test } from 'vitest';
import { createTranslator } from '../strings/translator';
import { createFormats } from './formats';
import { initialsOf } from './initials';

const BUCHAREST = 'Europe/Bucharest';
// Already Monday 25 January at the clinic.
const clock = { now: () => new Date('2027-01-24T22:30:00Z') };
const formatsIn = language =>
  createFormats(createTranslator(language).t, language, clock);

test.each([
  ['2027-01-25T13:30:00Z', 'Today 15:30'],
  ['2027-01-31T07:00:00Z', 'Sun 09:00'],
  ['2027-02-01T07:00:00Z', '1 Feb 09:00'],
])('a chip for %s reads %s', (instant, label) => {
  expect(formatsIn('en').briefMoment(instant, BUCHAREST)).toBe(label);
});

test('a Romanian date has Romanian names', () => {
  expect(formatsIn('ro').day('2027-02-06', BUCHAREST)).toBe('Sâm, 6 februarie');
});

test('a date in another year shows its year', () => {
  expect(formatsIn('en').day('2026-12-01', BUCHAREST)).toBe(
    'Tue, 1 December 2026',
  );
});

test.each([
  ['en', '8.0 km'],
  ['ro', '8,0 km'],
])('a distance in %s reads %s', (language, text) => {
  expect(formatsIn(language).distance(8)).toBe(text);
});

test.each([
  ['Dr. Ioana Mureșan', 'IM'],
  ['dr.ștefan de la Vale', 'ȘV'],
  ['Dragoș', 'D'],
])('the initials of %s are %s', (name, initials) => {
  expect(initialsOf(name)).toBe(initials);
});
