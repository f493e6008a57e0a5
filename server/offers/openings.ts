import { isDaytime } from '@molaro/core/clinicTime';
import { intervalOf, type Interval } from '@molaro/core/intervals';
import { earlierSlotFor } from '@molaro/core/offerRules';
import type { SlotSearch } from '@molaro/core/slots';
import { millisecondsOf } from '@molaro/core/time';
import { loadAvailability } from '../calendar/busyTimes';
import type { LockedCalendar } from '../calendar/lockCalendar';
import type { Row } from '../db/tables';
import { lapseOffers } from './closeOffers';
import { makeOffer } from './makeOffer';
import { loadWaiting, stretchBefore, type WaitingVisit } from './waiting';

// An opening is time that one change set free. Each waiting visit is offered it at most
// once, so that saying no to a freed week doesn't bring an offer for every slot in it.

/** The appointments in `passedIds` are not offered it. */
export async function offerFreedTime(
  calendar: LockedCalendar,
  freed: Interval[],
  passedIds: string[] = [],
): Promise<void> {
  const waiting = await loadWaiting(calendar);
  if (waiting.length === 0 || freed.length === 0) {
    return;
  }
  await calendar.database
    .insertInto('openings')
    .values({
      dentistId: calendar.dentistId,
      intervals: JSON.stringify(freed),
      passedIds,
    })
    .execute();
  await passOpeningsOn(calendar);
}

/** Makes every offer that can be made now, and forgets openings that nobody can use. */
export async function passOpeningsOn(calendar: LockedCalendar): Promise<void> {
  const { database, dentistId, now } = calendar;
  await lapseOffers(calendar);
  const waiting = await loadWaiting(calendar);
  if (waiting.length === 0) {
    await database
      .deleteFrom('openings')
      .where('dentistId', '=', dentistId)
      .execute();
    return;
  }
  if (!isDaytime(now, calendar.timezone)) {
    return;
  }

  const availability = await loadAvailability(
    database,
    dentistId,
    stretchBefore(waiting, now),
    now,
  );
  const openings = await database
    .selectFrom('openings')
    .selectAll()
    .where('dentistId', '=', dentistId)
    .orderBy('id')
    .execute();
  for (const opening of openings) {
    await offerOpening(calendar, opening, waiting, availability);
  }

  // An open offer may still be declined, which frees its time and its patient for the openings.
  await database
    .deleteFrom('openings')
    .where('dentistId', '=', dentistId)
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('offers')
            .select('id')
            .where('dentistId', '=', dentistId)
            .where('status', '=', 'open'),
        ),
      ),
    )
    .execute();
}

async function offerOpening(
  calendar: LockedCalendar,
  opening: Row<'openings'>,
  waiting: WaitingVisit[],
  availability: SlotSearch,
) {
  const passedIds = [...opening.passedIds];
  for (const appointment of waiting.filter(
    ({ id }) => !passedIds.includes(id),
  )) {
    const slot = earlierSlotFor(
      intervalOf(appointment),
      opening.intervals,
      availability,
      appointment.refusedStarts.map(millisecondsOf),
    );
    if (slot && (await makeOffer(calendar, appointment, slot))) {
      availability.busy.push(slot);
      passedIds.push(appointment.id);
      await calendar.database
        .updateTable('openings')
        .set({ passedIds })
        .where('id', '=', opening.id)
        .execute();
    }
  }
}
