import { lockCalendar } from '../calendar/lockCalendar';
import { makeChange } from '../change';
import type { Context } from '../context';
import type { JobProgress } from '../jobs/batch';
import { passOpeningsOn } from './openings';

/** Passes lapsed offers on, and in the morning makes those that waited through the night. */
export async function advanceOffers(context: Context): Promise<JobProgress> {
  const { database } = context;
  const dentists = await database
    .selectFrom('openings')
    .select('dentistId')
    .union(
      database
        .selectFrom('offers')
        .select('dentistId')
        .where('status', '=', 'open'),
    )
    .execute();

  for (const { dentistId } of dentists) {
    await makeChange(context, async change =>
      passOpeningsOn(await lockCalendar(change, dentistId)),
    );
  }
  return { hasMore: false };
}
