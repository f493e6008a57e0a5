import type { WorkingRange } from '@molaro/core/api/workingHours';
import { sql } from 'kysely';
import type { Database } from '../db/database';

/** A column for any query on `dentistProfiles`. */
export const workingHoursOfProfile = sql<WorkingRange[]>`(
  select coalesce(json_agg(hours), '[]') from (
    select weekday, start, "end" from working_hours
    where dentist_id = dentist_profiles.user_id
    order by weekday, start
  ) as hours
)`.as('workingHours');

export async function replaceWorkingHours(
  transaction: Database,
  dentistId: string,
  ranges: WorkingRange[],
): Promise<void> {
  await transaction
    .deleteFrom('workingHours')
    .where('dentistId', '=', dentistId)
    .execute();
  if (ranges.length > 0) {
    await transaction
      .insertInto('workingHours')
      .values(ranges.map(range => ({ dentistId, ...range })))
      .execute();
  }
}
