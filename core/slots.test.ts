import { expect, test } from 'vitest';
import { clinicTimeOf, instantOf } from './clinicTime';
import { firstFreeSlots, freeSlotsOn } from './slots';

const MONDAY = '2027-02-01';
const timezone = 'Europe/Bucharest';
const at = (time, date = MONDAY) => instantOf(date, time, timezone);

function searchOf({
  hours = [['09:00', '12:00']],
  slotMinutes = 60,
  weekday = 1,
  ...search
} = {}) {
  const workingHours = hours.map(([start, end]) => ({ weekday, start, end }));
  return {
    schedule: { timezone, slotMinutes, workingHours },
    busy: [],
    now: new Date('2027-01-01'),
    ...search,
  };
}

const startsOn = (date, options) =>
  freeSlotsOn(date, searchOf(options)).map(slot =>
    clinicTimeOf(slot.start, timezone),
  );

test('slots step from the start of working hours', () => {
  expect(startsOn(MONDAY)).toEqual(['09:00', '10:00', '11:00']);
});

test('a day without working hours has no slots', () => {
  expect(startsOn('2027-02-02')).toEqual([]);
});

test('slots step from the start of each range, in order of time', () => {
  const hours = [
    ['13:15', '15:15'],
    ['09:00', '10:30'],
  ];
  expect(startsOn(MONDAY, { hours })).toEqual(['09:00', '13:15', '14:15']);
});

test('a visit that ends as a slot begins leaves that slot free', () => {
  const busy = [{ start: at('10:00'), end: at('11:00') }];
  expect(startsOn(MONDAY, { busy })).toEqual(['09:00', '11:00']);
});

test('a visit off the grid takes every slot that it touches', () => {
  const busy = [{ start: at('09:50'), end: at('10:10') }];
  expect(startsOn(MONDAY, { busy })).toEqual(['11:00']);
});

test('a slot that starts now or earlier is hidden', () => {
  expect(startsOn(MONDAY, { now: new Date(at('10:00')) })).toEqual(['11:00']);
});

test('a longer visit starts on the usual grid, where all of it fits', () => {
  expect(startsOn(MONDAY, { visitMinutes: 90 })).toEqual(['09:00', '10:00']);
});

test('working hours may run to midnight', () => {
  expect(startsOn(MONDAY, { hours: [['22:00', '24:00']] })).toEqual([
    '22:00',
    '23:00',
  ]);
});

test('the hour that the clocks skip has no slot', () => {
  expect(
    startsOn('2027-03-28', { weekday: 7, hours: [['02:00', '05:00']] }),
  ).toEqual(['02:00', '04:00']);
});

test('the first free slots carry over into later days', () => {
  const slots = firstFreeSlots(
    [MONDAY, '2027-02-08'],
    2,
    searchOf({ now: new Date(at('10:30')) }),
  );
  expect(slots.map(slot => slot.start)).toEqual([
    at('11:00'),
    at('09:00', '2027-02-08'),
  ]);
});
