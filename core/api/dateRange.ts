import { daysBetween } from '../clinicTime';
import type { FieldProblem } from '../errors';

/** Inclusive clinic dates. */
export interface DateRange {
  from: string;
  to: string;
}

/** What is wrong with the range's `to`, if anything. */
export function dateRangeProblem(
  { from, to }: DateRange,
  maximumDays: number,
): FieldProblem | undefined {
  if (to < from) {
    return 'end_before_start';
  }
  return daysBetween(from, to) >= maximumDays ? 'range_too_long' : undefined;
}
