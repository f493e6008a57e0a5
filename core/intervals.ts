import { millisecondsOf, toIsoString, type Instant } from './time';

/** Half-open, in epoch milliseconds: 09:00–09:30 and 09:30–10:00 don't overlap. */
export interface Interval {
  start: number;
  end: number;
}

/** Anything that takes time in a calendar: an appointment, a block, a slot. */
export interface Timed {
  startAt: Instant;
  endAt: Instant;
}

export function intervalOf({ startAt, endAt }: Timed): Interval {
  return { start: millisecondsOf(startAt), end: millisecondsOf(endAt) };
}

export function isoTimesOf({ start, end }: Interval) {
  return { startAt: toIsoString(start), endAt: toIsoString(end) };
}

export function overlaps(first: Interval, second: Interval): boolean {
  return first.start < second.end && second.start < first.end;
}
