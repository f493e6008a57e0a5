import { dateRangeProblem, type DateRange } from '@molaro/core/api/dateRange';
import { dateField } from '@molaro/core/api/fields';
import { defaultStatisticsRange } from '@molaro/core/api/statistics';
import { addDays, addMonths } from '@molaro/core/clinicTime';
import type { FieldProblem } from '@molaro/core/errors';
import { MAX_STATISTICS_DAYS } from '@molaro/core/limits';

export const rangeFields = ['from', 'to'] as const;

function monthAround(date: string): DateRange {
  const from = `${date.slice(0, 7)}-01`;
  return { from, to: addDays(addMonths(from, 1), -1) };
}

export function presetRanges(today: string) {
  const yearAgo = addDays(addMonths(today, -12), 1);
  return [
    { name: 'aroundToday', range: defaultStatisticsRange(today) },
    { name: 'thisMonth', range: monthAround(today) },
    { name: 'lastMonth', range: monthAround(addMonths(today, -1)) },
    { name: 'lastTwelveMonths', range: { from: yearAgo, to: today } },
  ] as const;
}

/** The first thing wrong with a typed range, and the field to show it by. */
export function findRangeProblem(
  range: DateRange,
): { field: keyof DateRange; code: FieldProblem } | undefined {
  for (const field of rangeFields) {
    if (!dateField.safeParse(range[field]).success) {
      return { field, code: 'invalid_date' };
    }
  }
  const code = dateRangeProblem(range, MAX_STATISTICS_DAYS);
  return code && { field: 'to', code };
}
