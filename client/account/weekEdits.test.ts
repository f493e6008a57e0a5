import { expect, test } from 'vitest';
import { addRange, copyDay } from './weekEdits';

const morning = { weekday: 1, start: '09:00', end: '12:00' };

test('a second range starts after a break', () => {
  expect(addRange([morning], 1)).toEqual([
    morning,
    { weekday: 1, start: '13:00', end: '15:00' },
  ]);
});

test('an added range never runs past midnight', () => {
  const [, added] = addRange([{ ...morning, end: '22:30' }], 1);
  expect(added).toMatchObject({ start: '23:00', end: '24:00' });
});

test('copying replaces the hours of the chosen days only', () => {
  const tuesday = { weekday: 2, start: '14:00', end: '18:00' };
  const saturday = { weekday: 6, start: '10:00', end: '13:00' };
  expect(copyDay([morning, tuesday, saturday], 1, [2])).toEqual([
    morning,
    saturday,
    { ...morning, weekday: 2 },
  ]);
});
