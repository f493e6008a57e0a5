import type { DateRange } from '@molaro/core/api/dateRange';
import {
  addDays,
  clinicDateOf,
  clinicTimeOf,
  intervalOfDates,
  minuteOfDay,
  mondayOf,
} from '@molaro/core/clinicTime';
import { intervalOf, overlaps, type Timed } from '@molaro/core/intervals';
import type { Schedule } from '@molaro/core/slots';
import type { Entry } from './entries';

/** How many milliseconds a finger rests on an appointment before it can drag it. */
export const LONG_PRESS = 350;

const MINUTES_IN_DAY = 24 * 60;
const USUAL_DAY = { start: 9 * 60, end: 17 * 60 };

/** Minutes after midnight on the clinic's clock. */
export interface DayPart {
  start: number;
  end: number;
}

export function weekOf(date: string): DateRange {
  const from = mondayOf(date);
  return { from, to: addDays(from, 6) };
}

/** `09:30` for 570. */
export function timeAt(minute: number): string {
  return [Math.floor(minute / 60), minute % 60]
    .map(part => String(part).padStart(2, '0'))
    .join(':');
}

/** The start of the previous hour: 09:00 for 10:10, in minutes. */
export function hourBefore(minute: number): number {
  return Math.max(0, (Math.floor(minute / 60) - 1) * 60);
}

/** The part that falls on this date, if any. */
export function partOn(
  date: string,
  timed: Timed,
  timezone: string,
): DayPart | undefined {
  const day = intervalOfDates(date, date, timezone);
  const { start, end } = intervalOf(timed);
  if (!overlaps(day, { start, end })) {
    return undefined;
  }
  const minuteOf = (instant: number) =>
    minuteOfDay(clinicTimeOf(instant, timezone));
  return {
    start: start < day.start ? 0 : minuteOf(start),
    end: end >= day.end ? MINUTES_IN_DAY : minuteOf(end),
  };
}

/** The column and the minute of an instant, if a grid of these dates and hours shows it. */
export function placeOf(
  instant: Date,
  {
    schedule,
    dates,
    hours,
  }: { schedule: Schedule; dates: string[]; hours: DayPart },
) {
  const day = dates.indexOf(clinicDateOf(instant, schedule.timezone));
  const minute = minuteOfDay(clinicTimeOf(instant, schedule.timezone));
  return day >= 0 && hours.start <= minute && minute < hours.end
    ? { day, minute }
    : undefined;
}

/** From the week's earliest opening to its latest closing. */
export function workingDayOf({ workingHours }: Schedule): DayPart {
  const ranges = workingHours.map(({ start, end }) => ({
    start: minuteOfDay(start),
    end: minuteOfDay(end),
  }));
  return ranges.length > 0 ? spanOf(ranges) : USUAL_DAY;
}

/** Whole hours around the working day and all that lies outside it, with one to spare at each end. */
export function visibleHours(
  dates: string[],
  entries: Entry[],
  schedule: Schedule,
): DayPart {
  const workingDay = workingDayOf(schedule);
  const parts = entries.flatMap(entry =>
    dates
      .flatMap(date => partOn(date, entry, schedule.timezone) ?? [])
      // A holiday shows well enough without its nights.
      .filter(part => entry.kind !== 'block' || !overlaps(part, workingDay)),
  );
  const { start, end } = spanOf([workingDay, ...parts]);
  return {
    start: hourBefore(start),
    end: Math.min(MINUTES_IN_DAY, (Math.ceil(end / 60) + 1) * 60),
  };
}

/** Where the grid opens: on the day's first business, but not in the middle of the night. */
export function openingMinuteOf(hours: DayPart, schedule: Schedule): number {
  return hours.start === 0 ? workingDayOf(schedule).start : hours.start + 60;
}

/** A drag moves by quarter hours, unless those would miss this dentist's slots. */
export function dragStepOf({ slotMinutes }: Schedule): number {
  return slotMinutes % 15 === 0 ? 15 : 5;
}

function spanOf(parts: DayPart[]): DayPart {
  return {
    start: Math.min(...parts.map(part => part.start)),
    end: Math.max(...parts.map(part => part.end)),
  };
}
