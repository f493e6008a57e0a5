import { sql } from 'kysely';

// For a query on `appointments`: these tie a request to move to the visit that it would replace.

/** Null once the old visit is cancelled or has begun, when the request is a plain one. */
export function replacedStart(now: Date) {
  return sql<Date | null>`case when appointments.replaces_id is not null then (
    select old.start_at from appointments as old
    where old.id = appointments.replaces_id
      and ((old.status = 'confirmed' and old.start_at > ${now}) or old.replaced_by_id = appointments.id)
  ) end`;
}

export const moveRequestId = sql<
  string | null
>`case when appointments.status = 'confirmed' then (
  select move.id from appointments as move
  where move.replaces_id = appointments.id and move.status = 'requested'
  limit 1
) end`;
