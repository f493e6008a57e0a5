import type { StatusCounts } from '@molaro/core/api/statistics';
import type { AppointmentStatus } from '@molaro/core/vocabulary';
import { sql } from 'kysely';
import type { Database } from '../db/database';

/** A visit that a move replaced was not really cancelled, so it counts nowhere. */
export function selectStatusCounts(database: Database, dentistId: string) {
  return database
    .selectFrom('appointments')
    .select(['status', sql<number>`count(*)::integer`.as('count')])
    .where('dentistId', '=', dentistId)
    .where('replacedById', 'is', null)
    .groupBy('status');
}

export function sumByStatus(
  rows: { status: AppointmentStatus; count: number }[],
) {
  const counts: StatusCounts = {
    requested: 0,
    confirmed: 0,
    declined: 0,
    cancelled: 0,
    completed: 0,
    no_show: 0,
  };
  let total = 0;
  for (const { status, count } of rows) {
    counts[status] += count;
    total += count;
  }
  return { total, counts };
}
