import type { Expression } from 'kysely';
import type { Change } from '../change';
import { notFound } from '../Refusal';

/** A change that holds one dentist's calendar: nobody else writes to it until this commits. */
export interface LockedCalendar extends Change {
  dentistId: string;
  timezone: string;
  listed: boolean;
  offersEarlierTimes: boolean;
}

/**
 * Every write to appointments, blocks and offers takes this lock, then checks, then writes.
 * The exclusion constraint alone would never double-book either, but it deadlocks under a rush.
 */
export async function lockCalendar(
  change: Change,
  dentistId: string | Expression<string>,
): Promise<LockedCalendar> {
  const profile = await change.database
    .selectFrom('dentistProfiles')
    .select(['userId as dentistId', 'timezone', 'listed', 'offersEarlierTimes'])
    .where('userId', '=', dentistId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(notFound);
  return { ...change, ...profile };
}
