import { sql, type Expression } from 'kysely';
import { isActive } from '../appointments/conditions';

/**
 * For a query on `patientRecords`: the last completed visit is as old as the
 * dentist's check-up interval, and nothing is booked.
 */
export function isDueForRecall(now: Date, recallMonths: Expression<unknown>) {
  return sql<boolean>`(
    not deleted
    and last_visit_at + make_interval(months => ${recallMonths}) <= ${now}
    and not exists (
      select from appointments
      where record_id = patient_records.id and dentist_id = patient_records.dentist_id and ${isActive}
    )
  )`;
}
