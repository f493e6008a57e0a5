import type { Interval } from '@molaro/core/intervals';
import { OFFER_HOLD } from '@molaro/core/offerRules';
import { addMilliseconds, toIsoString } from '@molaro/core/time';
import type { LockedCalendar } from '../calendar/lockCalendar';
import type { Row } from '../db/tables';
import { toPatientOf } from '../notifications/appointmentNotices';
import { queueNotice } from '../notifications/queueNotice';

/** Holds the slot and tells the patient. False when the visit has an open offer. */
export async function makeOffer(
  calendar: LockedCalendar,
  appointment: Row<'appointments'>,
  slot: Interval,
): Promise<boolean> {
  const { dentistId, patientId } = appointment;
  const offer = await calendar.database
    .insertInto('offers')
    .values({
      dentistId,
      patientId,
      appointmentId: appointment.id,
      startAt: new Date(slot.start),
      endAt: new Date(slot.end),
      expiresAt: addMilliseconds(calendar.now, OFFER_HOLD),
    })
    .onConflict(conflict => conflict.doNothing())
    .returning(['id', 'expiresAt'])
    .executeTakeFirst();
  if (!offer) {
    return false;
  }

  calendar.announce([dentistId, patientId], 'calendar:changed', { dentistId });
  await queueNotice(calendar, {
    ...toPatientOf(appointment),
    facts: {
      kind: 'offer',
      offerId: offer.id,
      startAt: toIsoString(slot.start),
      expiresAt: toIsoString(offer.expiresAt),
    },
  });
  return true;
}
