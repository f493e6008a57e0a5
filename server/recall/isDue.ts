import { sql } from 'kysely';
import { isActive } from '../appointments/conditions';

/**
 * For `patientRecords` joined to `dentistProfiles`: the last completed visit is as old as the
 * dentist's check-up interval, and nothing is booked.
 */
export function isDueForRecall(now: Date) {
  return sql<boolean>`(
    recall_months is not null
    and last_visit_at is not null
    and not deleted
    and last_visit_at + make_interval(months => recall_months) <= ${now}
    and not exists (
      select from appointments
      where record_id = patient_records.id and dentist_id = patient_records.dentist_id and ${isActive}
    )
  )`;
}
