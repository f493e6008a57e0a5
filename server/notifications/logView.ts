import type { Language } from '@molaro/core/vocabulary';
import { sql, type InferResult } from 'kysely';
import type { Database } from '../db/database';

// Subqueries rather than a join, which the planner would apply to all of a busy dentist's
// entries before taking a page of them.

const ofRecord = sql`from patient_records
  where (dentist_id, id) = (notification_logs.dentist_id, notification_logs.record_id)`;

/** A walk-in gets the dentist's. */
const language = sql<Language>`(
  select language from users where id = coalesce(notification_logs.user_id, notification_logs.dentist_id)
)`;

/** Log rows with the names and the language needed to put them into words. */
export function selectLogs(database: Database) {
  return database
    .selectFrom('notificationLogs')
    .innerJoin('dentistProfiles', 'dentistProfiles.userId', 'dentistId')
    .selectAll('notificationLogs')
    .select([
      'displayName as dentistName',
      'clinicName',
      'timezone',
      language.as('language'),
      sql<string>`(select full_name ${ofRecord})`.as('patientName'),
      sql<boolean>`(select kind = 'family' ${ofRecord})`.as('isAboutRelative'),
    ]);
}

export type Log = InferResult<ReturnType<typeof selectLogs>>[number];
