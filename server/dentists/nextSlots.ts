import { clinicDateOf, consecutiveDates } from '@molaro/core/clinicTime';
import type { Interval } from '@molaro/core/intervals';
import { firstFreeSlots, type Schedule } from '@molaro/core/slots';
import { DAY, HOUR } from '@molaro/core/time';
import { loadBusyTimes } from '../calendar/busyTimes';
import type { Context } from '../context';

const SLOTS_ON_A_CARD = 3;

/** Most dentists have three free slots within days, so four weeks are read only for the others. */
const DAYS_TO_SEARCH = [5, 28];

/** By dentist. */
export type NextSlots = Map<string, Interval[]>;

export async function findNextSlots(
  { database, clock }: Context,
  dentists: (Schedule & { id: string })[],
): Promise<NextSlots> {
  const now = clock.now();
  const found: NextSlots = new Map();

  for (const days of DAYS_TO_SEARCH) {
    const searching = dentists.filter(
      ({ id }) => found.get(id)?.length !== SLOTS_ON_A_CARD,
    );
    if (searching.length === 0) {
      break;
    }
    // The extra hour is for the day on which the clocks go back.
    const window = {
      start: now.getTime(),
      end: now.getTime() + days * DAY + HOUR,
    };
    const busyTimes = await loadBusyTimes(
      database,
      searching.map(({ id }) => id),
      window,
      now,
    );
    for (const schedule of searching) {
      const dates = consecutiveDates(
        clinicDateOf(now, schedule.timezone),
        days,
      );
      const busy = busyTimes.get(schedule.id) ?? [];
      found.set(
        schedule.id,
        firstFreeSlots(dates, SLOTS_ON_A_CARD, { schedule, busy, now }),
      );
    }
  }
  return found;
}
