import { isConfirmed } from '../appointments/conditions';
import { updateAppointment } from '../appointments/writeAppointment';
import type { LockedCalendar } from '../calendar/lockCalendar';
import type { Row } from '../db/tables';
import type { RelatedTimes } from '../notifications/facts';
import { reviewOffers } from '../offers/reviewOffers';

type Appointment = Row<'appointments'>;

/**
 * Follows the answer to a request. An accepted move cancels the old visit, without a notice of
 * its own; any other answer leaves it standing. Returns what the request's notice should add.
 */
export async function settleMove(
  calendar: LockedCalendar,
  request: Appointment,
): Promise<RelatedTimes> {
  const old = await findStandingVisit(calendar, request);
  if (!old) {
    return {};
  }
  if (request.status !== 'confirmed') {
    return { standingStartAt: old.startAt.toISOString() };
  }

  const retired = await updateAppointment(calendar, old.id, {
    status: 'cancelled',
    cancelledBy: 'patient',
    replacedById: request.id,
    wantsEarlierSince: null,
  });
  await updateAppointment(calendar, request.id, {
    dentistNote: request.dentistNote ?? old.dentistNote,
    wantsEarlierSince: old.wantsEarlierSince,
  });
  await reviewOffers(calendar, old, retired);
  return { previousStartAt: old.startAt.toISOString() };
}

/** Once the old visit has begun or was cancelled, the request is a plain one. */
async function findStandingVisit(
  { database, now }: LockedCalendar,
  { replacesId }: Appointment,
) {
  if (!replacesId) {
    return undefined;
  }
  return database
    .selectFrom('appointments')
    .selectAll()
    .where('id', '=', replacesId)
    .where(isConfirmed)
    .where('startAt', '>', now)
    .executeTakeFirst();
}
