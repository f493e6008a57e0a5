import { sql, type Expression } from 'kysely';
import { isActive } from '../appointments/conditions';
import type { Database } from '../db/database';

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

/** Those who are due, want to hear of it, and could book. */
export function selectRecallable(database: Database, now: Date) {
  const isStillOnAccount = sql<boolean>`(kind = 'registered' or exists (select from family_members where id = patient_records.id))`;
  return database
    .selectFrom('patientRecords')
    .innerJoin('dentistProfiles', 'dentistProfiles.userId', 'dentistId')
    .innerJoin('users', 'users.id', 'accountId')
    .selectAll('patientRecords')
    .where('recallMonths', 'is not', null)
    .where(isDueForRecall(now, sql.ref('recallMonths')))
    .where('recallEnabled', '=', true)
    .where('listed', '=', true)
    .where(isStillOnAccount);
}
