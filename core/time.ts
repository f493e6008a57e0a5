export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** Entry points hand the clock in, so that tests decide what time it is. */
export interface Clock {
  now(): Date;
}

/** A Date on the server, an ISO string in a reply, or epoch milliseconds. */
export type Instant = Date | string | number;

export function millisecondsOf(instant: Instant): number {
  return new Date(instant).getTime();
}

export function toIsoString(instant: Instant): string {
  return new Date(instant).toISOString();
}

export function addMilliseconds(instant: Instant, milliseconds: number): Date {
  return new Date(millisecondsOf(instant) + milliseconds);
}

export function minutesBetween(start: Instant, end: Instant): number {
  return (millisecondsOf(end) - millisecondsOf(start)) / MINUTE;
}
