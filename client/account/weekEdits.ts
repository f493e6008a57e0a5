import type { WorkingRange } from '@molaro/core/api/workingHours';

export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

const USUAL_DAY = { start: '09:00', end: '17:00' };

const onTheHour = (hour: number) => `${String(hour).padStart(2, '0')}:00`;

/** A day's first range is a usual working day. A further one starts after a break. */
export function addRange(
  week: WorkingRange[],
  weekday: number,
): WorkingRange[] {
  const last = week.filter(range => range.weekday === weekday).pop();
  const closingHour = parseInt(last?.end ?? '', 10);
  if (Number.isNaN(closingHour)) {
    return [...week, { weekday, ...USUAL_DAY }];
  }
  const startHour = Math.min(closingHour + 1, 23);
  const endHour = Math.min(startHour + 2, 24);
  return [
    ...week,
    { weekday, start: onTheHour(startHour), end: onTheHour(endHour) },
  ];
}

export function closeDays(
  week: WorkingRange[],
  weekdays: number[],
): WorkingRange[] {
  return week.filter(range => !weekdays.includes(range.weekday));
}

export function copyDay(
  week: WorkingRange[],
  source: number,
  targets: number[],
): WorkingRange[] {
  const ranges = week.filter(range => range.weekday === source);
  const copies = targets.flatMap(weekday =>
    ranges.map(range => ({ ...range, weekday })),
  );
  return [...closeDays(week, targets), ...copies];
}
