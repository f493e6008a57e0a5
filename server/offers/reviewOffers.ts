import { intervalOf } from '@molaro/core/intervals';
import { isActive } from '@molaro/core/vocabulary';
import type { LockedCalendar } from '../calendar/lockCalendar';
import type { Row } from '../db/tables';
import { closeOfferFor, withdrawOffersDuring } from './closeOffers';
import { offerFreedTime, passOpeningsOn } from './openings';

/** After an appointment changed: withdraws the offers that it outdates, and offers the time it left. */
export async function reviewOffers(
  calendar: LockedCalendar,
  before: Row<'appointments'>,
  after: Row<'appointments'>,
): Promise<void> {
  const oldTime = intervalOf(before);
  const newTime = intervalOf(after);
  const hasMoved =
    oldTime.start !== newTime.start || oldTime.end !== newTime.end;

  if (hasMoved) {
    await withdrawOffersDuring(calendar, newTime);
  }
  const isOwnOfferOutdated =
    before.wantsEarlierSince && (hasMoved || !after.wantsEarlierSince);
  if (
    isOwnOfferOutdated &&
    (await closeOfferFor(calendar, after.id, 'withdrawn'))
  ) {
    await passOpeningsOn(calendar);
  }
  if ((hasMoved || !isActive(after.status)) && before.endAt > calendar.now) {
    // A visit is not offered the time that it left, or that it asked for in vain.
    const sameVisit = [after.id, after.replacesId, after.replacedById].filter(
      id => id !== null,
    );
    await offerFreedTime(calendar, [oldTime], sameVisit);
  }
}
