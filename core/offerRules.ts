import { clinicDateOf, consecutiveDates, daysBetween } from './clinicTime';
import { overlaps, type Interval } from './intervals';
import {
  freeSlotsOn,
  gridSlotsOn,
  type Schedule,
  type SlotSearch,
} from './slots';
import { HOUR, MINUTE } from './time';

export const OFFER_HOLD = 30 * MINUTE;
const OFFER_NOTICE = 3 * HOUR;

/** The earliest slot that uses freed time, fits the whole visit, and comes before it. */
export function earlierSlotFor(
  visit: Interval,
  freed: Interval[],
  availability: SlotSearch,
  refusedStarts: number[],
): Interval | undefined {
  const earliest = availability.now.getTime() + OFFER_NOTICE;
  const search = {
    ...availability,
    visitMinutes: (visit.end - visit.start) / MINUTE,
    // A long visit may slide forward over its own old time.
    busy: availability.busy.filter(
      busy => busy.start !== visit.start || busy.end !== visit.end,
    ),
  };
  const stretch = {
    start: Math.max(earliest, Math.min(...freed.map(({ start }) => start))),
    end: Math.min(visit.start, Math.max(...freed.map(({ end }) => end))),
  };

  for (const date of datesOf(stretch, search.schedule.timezone)) {
    const slot = freeSlotsOn(date, search).find(
      free =>
        free.start >= earliest &&
        free.start < visit.start &&
        !refusedStarts.includes(free.start) &&
        freed.some(time => overlaps(time, free)),
    );
    if (slot) {
      return slot;
    }
  }
  return undefined;
}

/** The slots in this stretch that the new schedule has and the old one lacked. */
export function addedSlots(
  before: Schedule,
  after: Schedule,
  stretch: Interval,
): Interval[] {
  return datesOf(stretch, after.timezone).flatMap(date => {
    const oldStarts = new Set(
      gridSlotsOn(date, before).map(({ start }) => start),
    );
    return gridSlotsOn(date, after).filter(
      ({ start }) => !oldStarts.has(start),
    );
  });
}

function datesOf({ start, end }: Interval, timezone: string): string[] {
  const first = clinicDateOf(start, timezone);
  return consecutiveDates(
    first,
    daysBetween(first, clinicDateOf(end, timezone)) + 1,
  );
}
