import { dateField, visitMinutesField } from '@molaro/core/api/fields';
import { timeField } from '@molaro/core/api/workingHours';
import { clinicDateOf, clinicTimeOf, instantOf } from '@molaro/core/clinicTime';
import { isoTimesOf, type Timed } from '@molaro/core/intervals';
import { MINUTE, minutesBetween } from '@molaro/core/time';
import * as z from 'zod';
import type { Times } from './entries';

const USUAL_DURATIONS = [10, 15, 20, 30, 45, 60, 75, 90, 120, 150, 180, 240];

/** When a visit is, as a form asks for it. */
export const visitTimeSchema = z.object({
  date: dateField,
  time: timeField,
  minutes: visitMinutesField,
});
export type VisitTime = z.output<typeof visitTimeSchema>;

/** What the calendar already knows when a form opens. */
export interface TimeDraft extends Partial<VisitTime> {
  date: string;
}

export function visitTimeOf(
  { startAt, endAt }: Timed,
  timezone: string,
): VisitTime {
  return {
    date: clinicDateOf(startAt, timezone),
    time: clinicTimeOf(startAt, timezone),
    minutes: Math.round(minutesBetween(startAt, endAt)),
  };
}

export function timesOf(
  { date, time, minutes }: VisitTime,
  timezone: string,
): Times {
  const start = instantOf(date, time, timezone);
  return isoTimesOf({ start, end: start + minutes * MINUTE });
}

export function durationChoices(...ownDurations: number[]): number[] {
  return [...new Set([...USUAL_DURATIONS, ...ownDurations])].sort(
    (first, second) => first - second,
  );
}
