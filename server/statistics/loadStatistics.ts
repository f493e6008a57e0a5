import { dateRangeProblem } from '@molaro/core/api/dateRange';
import {
  defaultStatisticsRange,
  type Statistics,
  type StatisticsQuery,
} from '@molaro/core/api/statistics';
import {
  addDays,
  clinicDateOf,
  instantOf,
  intervalOfDates,
  mondayOf,
} from '@molaro/core/clinicTime';
import { MAX_STATISTICS_DAYS } from '@molaro/core/limits';
import { sql } from 'kysely';
import { loadClinicTimezone } from '../calendar/clinicTimezone';
import type { Context } from '../context';
import { refuseFieldIf } from '../Refusal';
import { selectStatusCounts, sumByStatus } from './statusCounts';

export async function loadStatistics(
  { database, clock }: Context,
  dentistId: string,
  query: StatisticsQuery,
): Promise<Statistics> {
  const timezone = await loadClinicTimezone(database, dentistId);
  const { from, to } = {
    ...defaultStatisticsRange(clinicDateOf(clock.now(), timezone)),
    ...query,
  };
  refuseFieldIf('to', dateRangeProblem({ from, to }, MAX_STATISTICS_DAYS));

  const days = intervalOfDates(from, to, timezone);
  const mondays = mondaysTouching(from, to);
  const weekStarts = mondays.map(
    monday => new Date(instantOf(monday, '00:00', timezone)),
  );
  const rows = await selectStatusCounts(database, dentistId)
    .select(
      sql<number>`width_bucket(start_at, ${weekStarts}::timestamptz[]) - 1`.as(
        'week',
      ),
    )
    .where('startAt', '>=', new Date(days.start))
    .where('startAt', '<', new Date(days.end))
    .groupBy('week')
    .execute();

  const { total, counts } = sumByStatus(rows);
  return {
    from,
    to,
    total,
    counts,
    weeks: mondays.map((weekStart, week) => ({
      weekStart,
      ...sumByStatus(rows.filter(row => row.week === week)),
    })),
    cancellationRate: total === 0 ? null : counts.cancelled / total,
  };
}

function mondaysTouching(from: string, to: string): string[] {
  const mondays: string[] = [];
  for (let monday = mondayOf(from); monday <= to; monday = addDays(monday, 7)) {
    mondays.push(monday);
  }
  return mondays;
}
