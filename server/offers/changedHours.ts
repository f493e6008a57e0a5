import { clinicDateOf } from '@molaro/core/clinicTime';
import { intervalOf } from '@molaro/core/intervals';
import { addedSlots } from '@molaro/core/offerRules';
import { workingIntervalsOn, type Schedule } from '@molaro/core/slots';
import type { LockedCalendar } from '../calendar/lockCalendar';
import { withdrawOffersDuring } from './closeOffers';
import { selectOpenOffers } from './listOffers';
import { offerFreedTime } from './openings';
import { loadWaiting, stretchBefore } from './waiting';

/** Withdraws offers that lie outside the new hours, and offers the slots that those add. */
export async function reviewOffersForHours(
  calendar: LockedCalendar,
  before: Schedule,
  after: Schedule,
): Promise<void> {
  const { database, dentistId, now } = calendar;
  const offers = await selectOpenOffers(database, now)
    .where('dentistId', '=', dentistId)
    .execute();
  for (const held of offers.map(intervalOf)) {
    const hours = workingIntervalsOn(
      clinicDateOf(held.start, after.timezone),
      after,
    );
    if (
      !hours.some(({ start, end }) => start <= held.start && held.end <= end)
    ) {
      await withdrawOffersDuring(calendar, held);
    }
  }

  const stretch = stretchBefore(await loadWaiting(calendar), now);
  await offerFreedTime(calendar, addedSlots(before, after, stretch));
}
