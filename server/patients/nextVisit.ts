import { sql } from 'kysely';
import { isUpcoming } from '../appointments/conditions';

/** A column for a query on `patientRecords`. */
export function nextVisitOfRecord(now: Date) {
  return sql<Date | null>`(
    select min(start_at) from appointments
    where record_id = patient_records.id and dentist_id = patient_records.dentist_id and ${isUpcoming(now)}
  )`.as('nextVisitAt');
}
