import type { Interval } from '@molaro/core/intervals';
import type { SlotSearch } from '@molaro/core/slots';
import { sql } from 'kysely';
import type { Database } from '../db/database';
import { workingHoursOfProfile } from '../dentists/workingHours';
import { notFound, Refusal } from '../Refusal';
import type { LockedCalendar } from './lockCalendar';

/** A column for a query on `dentistProfiles`: active appointments, blocks and held times. */
function busyTimesOfProfile(window: Interval, now: Date) {
  return sql<Interval[]>`(
    select coalesce(json_agg(busy), '[]') from (
      select
        (date_part('epoch', start_at) * 1000)::bigint as start,
        (date_part('epoch', end_at) * 1000)::bigint as end
      from busy_times
      where dentist_id = dentist_profiles.user_id
        and start_at < ${new Date(window.end)} and end_at > ${new Date(window.start)}
        and (held_until is null or held_until > ${now})
    ) as busy
  )`.as('busy');
}

export async function loadBusyTimes(
  database: Database,
  dentistIds: string[],
  window: Interval,
  now: Date,
) {
  const { rows } = await sql<{ userId: string; busy: Interval[] }>`
    select user_id, ${busyTimesOfProfile(window, now)}
    from unnest(${dentistIds}::uuid[]) as dentist_profiles (user_id)
  `.execute(database);
  return new Map(rows.map(({ userId, busy }) => [userId, busy]));
}

/** What a patient's slots are cut from, both when they are shown and when one is requested. */
export async function loadAvailability(
  database: Database,
  dentistId: string,
  window: Interval,
  now: Date,
): Promise<SlotSearch> {
  const { busy, ...schedule } = await database
    .selectFrom('dentistProfiles')
    .select([
      'timezone',
      'slotMinutes',
      workingHoursOfProfile,
      busyTimesOfProfile(window, now),
    ])
    .where('userId', '=', dentistId)
    .where('listed', '=', true)
    .executeTakeFirstOrThrow(notFound);
  return { schedule, busy, now };
}

/** The dentist's own check: any time will do that no appointment or block has. A held time gives way. */
export async function refuseOverlap(
  calendar: LockedCalendar,
  time: Interval,
  ownId?: string,
): Promise<void> {
  const inTheWay = await calendar.database
    .selectFrom('busyTimes')
    .select('id')
    .where('dentistId', '=', calendar.dentistId)
    .where(during(time))
    .where('heldUntil', 'is', null)
    .execute();
  if (inTheWay.some(({ id }) => id !== ownId)) {
    throw new Refusal('slot_taken');
  }
}

/** A condition for rows whose time overlaps this one. */
export function during({ start, end }: Interval) {
  return sql<boolean>`(start_at < ${new Date(end)} and end_at > ${new Date(start)})`;
}
