import { describe, expect, test } from 'vitest';
import { span } from '../../test/support/visits';
import { partOn, timeAt, visibleHours } from './grid';

const schedule = {
  timezone: 'Europe/Bucharest',
  slotMinutes: 30,
  workingHours: [{ weekday: 1, start: '09:00', end: '17:00' }],
};

const written = part => part && `${timeAt(part.start)}–${timeAt(part.end)}`;

describe('the part of an entry on one day', () => {
  const partsOf = (times, dates) =>
    dates.map(date => written(partOn(date, times, schedule.timezone)));

  test('a visit across midnight has a part on both days', () => {
    expect(
      partsOf(span('2027-02-01 23:30', 60), ['2027-02-01', '2027-02-02']),
    ).toEqual(['23:30–24:00', '00:00–00:30']);
  });

  test('a visit that ends at midnight has none on the next day', () => {
    expect(partsOf(span('2027-02-01 23:30', 30), ['2027-02-02'])).toEqual([
      undefined,
    ]);
  });

  test('it follows the wall clock on the day the clocks change', () => {
    expect(partsOf(span('2027-03-28 10:00', 30), ['2027-03-28'])).toEqual([
      '10:00–10:30',
    ]);
  });
});

describe('the visible hours', () => {
  const hoursWith = (...entries) =>
    written(visibleHours(['2027-02-01'], entries, schedule));

  test('they leave an hour around the working day', () => {
    expect(hoursWith()).toBe('08:00–18:00');
  });

  test('they grow to show an evening visit', () => {
    expect(
      hoursWith({ kind: 'appointment', ...span('2027-02-01 20:15') }),
    ).toBe('08:00–22:00');
  });

  test('they grow to show a block before opening', () => {
    expect(hoursWith({ kind: 'block', ...span('2027-02-01 06:00') })).toBe(
      '05:00–18:00',
    );
  });

  test('they stay as they are during a holiday', () => {
    expect(
      hoursWith({ kind: 'block', ...span('2027-01-30 00:00', 7 * 24 * 60) }),
    ).toBe('08:00–18:00');
  });
});
