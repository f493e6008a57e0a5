import type { Interval } from '@molaro/core/intervals';
import { sql, type Expression } from 'kysely';
import { during } from '../calendar/busyTimes';
import type { LockedCalendar } from '../calendar/lockCalendar';
import type { Row } from '../db/tables';

type Outcome = Exclude<Row<'offers'>['status'], 'open'>;

/** Returns whether any was open. */
async function closeOffers(
  calendar: LockedCalendar,
  which: Expression<boolean>,
  status: Outcome,
): Promise<boolean> {
  const { database, dentistId } = calendar;
  const closed = await database
    .updateTable('offers')
    .set({ status })
    .where('dentistId', '=', dentistId)
    .where('status', '=', sql.lit('open'))
    .where(which)
    .returning('patientId')
    .execute();
  closed.forEach(({ patientId }) =>
    calendar.announce([dentistId, patientId], 'calendar:changed', {
      dentistId,
    }),
  );
  return closed.length > 0;
}

export function closeOfferFor(
  calendar: LockedCalendar,
  appointmentId: string,
  status: Outcome,
) {
  return closeOffers(calendar, sql`appointment_id = ${appointmentId}`, status);
}

export function lapseOffers(calendar: LockedCalendar) {
  return closeOffers(calendar, sql`expires_at <= ${calendar.now}`, 'lapsed');
}

/** The dentist has booked or blocked this time. */
export function withdrawOffersDuring(calendar: LockedCalendar, time: Interval) {
  return closeOffers(calendar, during(time), 'withdrawn');
}
