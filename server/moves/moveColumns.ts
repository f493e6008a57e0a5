import { sql } from 'kysely';

/** Columns for a query on `appointments`, which tie a request to move to what it would replace. */
export const moveColumns = [
  // Once the old visit is cancelled or over, the request is a plain one.
  sql<Date | null>`case when appointments.replaces_id is not null then (
    select old.start_at from appointments as old
    where old.id = appointments.replaces_id
      and (old.status = 'confirmed' or old.replaced_by_id = appointments.id)
  ) end`.as('replacesStartAt'),

  sql<string | null>`case when appointments.status = 'confirmed' then (
    select move.id from appointments as move
    where move.replaces_id = appointments.id and move.status = 'requested'
    limit 1
  ) end`.as('moveRequestId'),
] as const;
