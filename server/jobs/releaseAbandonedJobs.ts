import { sql } from 'kysely';
import type { Context } from '../context';
import type { JobProgress } from './batch';

/**
 * No job of ours takes three minutes, so a worker that has held one that long was killed.
 * The queue by itself would wait four hours.
 */
export async function releaseAbandonedJobs({
  database,
}: Context): Promise<JobProgress> {
  await sql`
    select graphile_worker.force_unlock_workers(array(
      select distinct locked_by from graphile_worker.jobs
      where locked_at < now() - interval '3 minutes'
    ))
  `.execute(database);
  return { hasMore: false };
}
