import { isConfirmed } from '../appointments/conditions';
import { updateAppointment } from '../appointments/writeAppointment';
import type { LockedCalendar } from '../calendar/lockCalendar';
import type { Row } from '../db/tables';
import { reviewOffers } from '../offers/reviewOffers';

/**
 * When a request to move is accepted, cancels the old visit without a notice of its own, and
 * returns it. One that has begun or was cancelled meanwhile is left as it is.
 */
export async function retireReplaced(
  calendar: LockedCalendar,
  accepted: Row<'appointments'>,
) {
  if (!accepted.replacesId) {
    return undefined;
  }
  const old = await calendar.database
    .selectFrom('appointments')
    .selectAll()
    .where('id', '=', accepted.replacesId)
    .where(isConfirmed)
    .where('startAt', '>', calendar.now)
    .executeTakeFirst();
  if (!old) {
    return undefined;
  }

  const retired = await updateAppointment(calendar, old.id, {
    status: 'cancelled',
    cancelledBy: 'patient',
    replacedById: accepted.id,
    wantsEarlierSince: null,
  });
  if (old.dentistNote && !accepted.dentistNote) {
    await updateAppointment(calendar, accepted.id, {
      dentistNote: old.dentistNote,
    });
  }
  await reviewOffers(calendar, old, retired);
  return retired;
}
