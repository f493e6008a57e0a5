import type { WorkingRange } from './api/workingHours';
import { addMonths, clinicDateOf, instantOf, weekdayOf } from './clinicTime';
import type { ErrorCode } from './errors';
import { overlaps, type Interval } from './intervals';
import { BOOKING_MONTHS_AHEAD } from './limits';
import { MINUTE } from './time';

export interface Schedule {
  timezone: string;
  slotMinutes: number;
  workingHours: WorkingRange[];
}

export interface SlotSearch {
  schedule: Schedule;
  busy: Interval[];
  now: Date;
  /** The visit's length, where it isn't one slot. Starts stay on the usual grid. */
  visitMinutes?: number;
}

export function workingIntervalsOn(
  date: string,
  schedule: Schedule,
): Interval[] {
  const weekday = weekdayOf(date);
  return schedule.workingHours
    .filter(range => range.weekday === weekday)
    .map(range => ({
      start: instantOf(date, range.start, schedule.timezone),
      end: instantOf(date, range.end, schedule.timezone),
    }))
    .sort((first, second) => first.start - second.start);
}

/** Every start on the grid at which the whole visit ends within working hours. */
export function gridSlotsOn(
  date: string,
  schedule: Schedule,
  visitMinutes = schedule.slotMinutes,
): Interval[] {
  const step = schedule.slotMinutes * MINUTE;
  const length = visitMinutes * MINUTE;
  const slots: Interval[] = [];
  for (const hours of workingIntervalsOn(date, schedule)) {
    for (let start = hours.start; start + length <= hours.end; start += step) {
      slots.push({ start, end: start + length });
    }
  }
  return slots;
}

export function freeSlotsOn(date: string, search: SlotSearch): Interval[] {
  const now = search.now.getTime();
  return gridSlotsOn(date, search.schedule, search.visitMinutes).filter(
    slot => slot.start > now && !search.busy.some(busy => overlaps(busy, slot)),
  );
}

export function firstFreeSlots(
  dates: string[],
  count: number,
  search: SlotSearch,
): Interval[] {
  const found: Interval[] = [];
  for (const date of dates) {
    found.push(...freeSlotsOn(date, search));
    if (found.length >= count) {
      break;
    }
  }
  return found.slice(0, count);
}

export function lastBookableDate(now: Date, timezone: string): string {
  return addMonths(clinicDateOf(now, timezone), BOOKING_MONTHS_AHEAD);
}

/** Why a patient may not request this start. It has no objection to exactly the slots on offer. */
export function objectionToSlot(
  startAt: Date,
  search: SlotSearch,
): ErrorCode | undefined {
  const { schedule, now, visitMinutes } = search;
  const date = clinicDateOf(startAt, schedule.timezone);
  const isThisSlot = (slot: Interval) => slot.start === startAt.getTime();

  if (startAt <= now) {
    return 'time_passed';
  }
  if (date > lastBookableDate(now, schedule.timezone)) {
    return 'too_far_ahead';
  }
  if (!gridSlotsOn(date, schedule, visitMinutes).some(isThisSlot)) {
    return 'not_a_slot';
  }
  return freeSlotsOn(date, search).some(isThisSlot) ? undefined : 'slot_taken';
}
