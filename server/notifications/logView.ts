import { sql, type InferResult } from 'kysely';
import type { Language } from '@molaro/core/vocabulary';
import type { Database } from '../db/database';

/** Log rows with the names and the language needed to put them into words. */
export function selectLogs(database: Database) {
  return database
    .selectFrom('notificationLogs')
    .innerJoin(
      'dentistProfiles',
      'dentistProfiles.userId',
      'notificationLogs.dentistId',
    )
    .innerJoin('patientRecords', join =>
      join
        .onRef('patientRecords.dentistId', '=', 'notificationLogs.dentistId')
        .onRef('patientRecords.id', '=', 'notificationLogs.recordId'),
    )
    .selectAll('notificationLogs')
    .select([
      'displayName as dentistName',
      'clinicName',
      'timezone',
      'fullName as patientName',
      'patientRecords.kind as patientKind',
    ])
    .select(
      // A walk-in gets the dentist's language.
      sql<Language>`(
        select language from users
        where id = coalesce(notification_logs.user_id, notification_logs.dentist_id)
      )`.as('language'),
    );
}

export type Log = InferResult<ReturnType<typeof selectLogs>>[number];
