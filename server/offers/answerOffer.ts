import type { Appointment } from '@molaro/core/api/appointments';
import { applyEdit } from '../appointments/applyEdit';
import { loadAppointment } from '../appointments/appointmentView';
import { isRequested } from '../appointments/conditions';
import { lockCalendar, type LockedCalendar } from '../calendar/lockCalendar';
import { refuseOverlap } from '../calendar/busyTimes';
import { intervalOf } from '@molaro/core/intervals';
import { makeChange, type Change } from '../change';
import type { Context } from '../context';
import type { Row } from '../db/tables';
import { notFound, Refusal } from '../Refusal';
import { closeOfferFor } from './closeOffers';
import { passOpeningsOn } from './openings';

// Giving the same answer twice succeeds, so that a retry after a lost reply is safe.

/** Moves the visit, still confirmed. Its old time goes to the next in line. */
export function acceptOffer(
  context: Context,
  patientId: string,
  offerId: string,
): Promise<Appointment> {
  return makeChange(context, async change => {
    const { calendar, offer } = await lockOffer(change, patientId, offerId);
    if (offer.status !== 'accepted') {
      await answer(calendar, offer, 'accepted');
      // The hold can have run out, and its time been taken, while this waited for the lock.
      await refuseOverlap(calendar, intervalOf(offer), offer.appointmentId);
      const appointment = await change.database
        .selectFrom('appointments')
        .selectAll()
        .where('id', '=', offer.appointmentId)
        .executeTakeFirstOrThrow();
      const update = {
        startAt: offer.startAt,
        endAt: offer.endAt,
        wantsEarlierSince: null,
      };
      await applyEdit(calendar, appointment, update, 'patient');
      await withdrawMoveRequest(calendar, appointment.id);
    }
    return loadAppointment(
      change,
      { id: patientId, role: 'patient' },
      offer.appointmentId,
    );
  });
}

export function declineOffer(
  context: Context,
  patientId: string,
  offerId: string,
): Promise<void> {
  return makeChange(context, async change => {
    const { calendar, offer } = await lockOffer(change, patientId, offerId);
    if (offer.status !== 'declined') {
      await answer(calendar, offer, 'declined');
      await passOpeningsOn(calendar);
    }
  });
}

/** Accepted later, a request to move that was left over would undo the earlier time. */
async function withdrawMoveRequest(
  calendar: LockedCalendar,
  appointmentId: string,
): Promise<void> {
  const request = await calendar.database
    .selectFrom('appointments')
    .selectAll()
    .where('replacesId', '=', appointmentId)
    .where(isRequested)
    .executeTakeFirst();
  if (request) {
    await applyEdit(
      calendar,
      request,
      { status: 'cancelled', cancelledBy: 'patient' },
      'patient',
    );
  }
}

async function lockOffer(change: Change, patientId: string, offerId: string) {
  const own = change.database
    .selectFrom('offers')
    .where('id', '=', offerId)
    .where('patientId', '=', patientId);
  const calendar = await lockCalendar(
    change,
    own.select('dentistId').$asScalar(),
  );
  return {
    calendar,
    offer: await own.selectAll().executeTakeFirstOrThrow(notFound),
  };
}

async function answer(
  calendar: LockedCalendar,
  offer: Row<'offers'>,
  status: 'accepted' | 'declined',
): Promise<void> {
  if (offer.status !== 'open' || offer.expiresAt <= calendar.now) {
    throw new Refusal('offer_closed');
  }
  await closeOfferFor(calendar, offer.appointmentId, status);
}
