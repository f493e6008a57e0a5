import type { HeldTime } from '@molaro/core/api/calendar';
import type { Offer } from '@molaro/core/api/offers';
import { intervalOf, isoTimesOf } from '@molaro/core/intervals';
import { sql } from 'kysely';
import type { Context } from '../context';
import type { Database } from '../db/database';
import type { Row } from '../db/tables';

/** An offer lapses at its time, even before the job has recorded that. */
export function selectOpenOffers(database: Database, now: Date) {
  return database
    .selectFrom('offers')
    .selectAll()
    .where('status', '=', sql.lit('open'))
    .where('expiresAt', '>', now);
}

function toOffer(row: Row<'offers'>): Offer {
  return {
    id: row.id,
    appointmentId: row.appointmentId,
    ...isoTimesOf(intervalOf(row)),
    expiresAt: row.expiresAt.toISOString(),
  };
}

export async function listOffers(
  { database, clock }: Context,
  patientId: string,
): Promise<Offer[]> {
  const rows = await selectOpenOffers(database, clock.now())
    .where('patientId', '=', patientId)
    .orderBy('expiresAt')
    .execute();
  return rows.map(toOffer);
}

const heldTimeJson = sql<HeldTime>`json_build_object(
  'id', id, 'startAt', iso(start_at), 'endAt', iso(end_at), 'expiresAt', iso(expires_at),
  'patientName', (
    select full_name from appointments
    join patient_records on (patient_records.dentist_id, patient_records.id) = (appointments.dentist_id, record_id)
    where appointments.id = offers.appointment_id
  )
)`.as('heldTime');

/** Open offers as the dentist's calendar shows them. */
export function selectHeldTimes(database: Database, now: Date) {
  return selectOpenOffers(database, now).clearSelect().select(heldTimeJson);
}
