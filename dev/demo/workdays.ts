import { addDays, weekdayOf } from '@molaro/core/clinicTime';

export const isWorkday = (date: string) => weekdayOf(date) <= 5;

/** A negative count goes back. */
export function addWorkdays(from: string, count: number): string {
  let date = from;
  let passed = 0;
  while (passed < Math.abs(count)) {
    date = addDays(date, Math.sign(count));
    if (isWorkday(date)) {
      passed += 1;
    }
  }
  return date;
}
