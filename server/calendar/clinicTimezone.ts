import type { Database } from '../db/database';

export async function loadClinicTimezone(
  database: Database,
  dentistId: string,
): Promise<string> {
  const { timezone } = await database
    .selectFrom('dentistProfiles')
    .select('timezone')
    .where('userId', '=', dentistId)
    .executeTakeFirstOrThrow();
  return timezone;
}
