import { expect, test } from 'vitest';
import { byPartOfDay, stillAhead } from './freeTimes';

function slotAt(time) {
  const startAt = `2027-01-25T${time}:00+02:00`;
  return { startAt, endAt: startAt };
}

test('a time that starts this very moment is no longer offered', () => {
  const now = new Date(slotAt('09:30').startAt);
  const slots = ['09:00', '09:30', '10:00'].map(slotAt);

  expect(stillAhead(slots, now)).toEqual([slotAt('10:00')]);
});

test('the day is parted at noon and at six, by the clinic’s clock', () => {
  const slots = ['11:30', '12:00', '17:30', '18:00'].map(slotAt);

  expect(byPartOfDay(slots, 'Europe/Bucharest')).toEqual([
    { name: 'morning', slots: [slotAt('11:30')] },
    { name: 'afternoon', slots: [slotAt('12:00'), slotAt('17:30')] },
    { name: 'evening', slots: [slotAt('18:00')] },
  ]);
});

test('a part of the day without free times is left out', () => {
  const parts = byPartOfDay([slotAt('14:00')], 'Europe/Bucharest');

  expect(parts.map(part => part.name)).toEqual(['afternoon']);
});
