import { sql } from 'kysely';

// Written out rather than passed as parameters, so that the partial indexes always match.

export const isActive = sql<boolean>`appointments.status in ('requested', 'confirmed')`;
export const isRequested = sql<boolean>`appointments.status = 'requested'`;
export const isConfirmed = sql<boolean>`appointments.status = 'confirmed'`;

/** A request stops waiting at its start, even before the job has declined it. */
export function isPending(now: Date) {
  return sql<boolean>`(${isRequested} and appointments.start_at > ${now})`;
}

export function isUpcoming(now: Date) {
  return sql<boolean>`(${isActive} and appointments.end_at > ${now})`;
}
