import moment from 'moment-timezone/moment-timezone.js';
import type { Interval } from './intervals';
import { DAY, MINUTE, millisecondsOf, toIsoString, type Instant } from './time';
import timezoneRules from './timezoneRules.json' with { type: 'json' };

// The library's own table spans seven centuries, which is 700 kB more in each app.
moment.tz.load(timezoneRules);

// Dates here are `YYYY-MM-DD` and times are `HH:mm`, as read on the clinic's wall.

export const DEFAULT_TIMEZONE = 'Europe/Bucharest';

export function addDays(date: string, days: number): string {
  return toIsoString(Date.parse(date) + days * DAY).slice(0, 10);
}

export function addMonths(date: string, months: number): string {
  return moment.utc(date).add(months, 'months').format('YYYY-MM-DD');
}

export function daysBetween(from: string, to: string): number {
  return (Date.parse(to) - Date.parse(from)) / DAY;
}

export function consecutiveDates(from: string, count: number): string[] {
  return Array.from({ length: count }, (_, offset) => addDays(from, offset));
}

/** 1 is Monday and 7 is Sunday. */
export function weekdayOf(date: string): number {
  return new Date(date).getUTCDay() || 7;
}

export function mondayOf(date: string): string {
  return addDays(date, 1 - weekdayOf(date));
}

export function minuteOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}

export function clinicDateOf(instant: Instant, timezone: string): string {
  return wallClockOf(instant, timezone).slice(0, 10);
}

export function clinicTimeOf(instant: Instant, timezone: string): string {
  return wallClockOf(instant, timezone).slice(11, 16);
}

/** What is not urgent waits for the morning rather than wake anyone. */
export function isDaytime(now: Date, timezone: string): boolean {
  const time = clinicTimeOf(now, timezone);
  return time >= '08:00' && time < '21:00';
}

/** The epoch milliseconds at which the clinic's clock shows this date and time. */
export function instantOf(
  date: string,
  time: string,
  timezone: string,
): number {
  const wallClock = Date.parse(date) + minuteOfDay(time) * MINUTE;
  return wallClock + zoneNamed(timezone).parse(wallClock) * MINUTE;
}

/** From the start of `from` to the end of `to`. */
export function intervalOfDates(
  from: string,
  to: string,
  timezone: string,
): Interval {
  return {
    start: instantOf(from, '00:00', timezone),
    end: instantOf(to, '24:00', timezone),
  };
}

function wallClockOf(instant: Instant, timezone: string): string {
  const milliseconds = millisecondsOf(instant);
  const minutesBehindUtc = zoneNamed(timezone).utcOffset(milliseconds);
  return toIsoString(milliseconds - minutesBehindUtc * MINUTE);
}

// Asking the zone for an offset is some twenty times cheaper than building a moment.
function zoneNamed(timezone: string) {
  const zone = moment.tz.zone(timezone);
  if (!zone) {
    throw new Error(`Unknown time zone: ${timezone}`);
  }
  return zone;
}
