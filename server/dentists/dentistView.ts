import type { Dentist, DentistDetail } from '@molaro/core/api/dentists';
import { haversineKm, roundKm, type Coordinates } from '@molaro/core/distance';
import { isoTimesOf } from '@molaro/core/intervals';
import type { InferResult } from 'kysely';
import type { Context } from '../context';
import type { Database } from '../db/database';
import { notFound } from '../Refusal';
import { listVisitTypes } from '../visitTypes/visitTypes';
import { findNextSlots, type NextSlots } from './nextSlots';
import { workingHoursOfProfile } from './workingHours';

export function selectDentists(database: Database) {
  return database
    .selectFrom('dentistProfiles')
    .innerJoin('users', 'users.id', 'dentistProfiles.userId')
    .select([
      'userId as id',
      'displayName',
      'clinicName',
      'address',
      'phone',
      'lat',
      'lon',
      'timezone',
      'slotMinutes',
      'sortName',
      workingHoursOfProfile,
    ])
    .where(({ ref }) => ref('listed'));
}

type DentistRow = InferResult<ReturnType<typeof selectDentists>>[number];

export function positionIn({
  lat,
  lon,
}: Partial<Coordinates>): Coordinates | undefined {
  return lat === undefined || lon === undefined ? undefined : { lat, lon };
}

export async function toDentists(
  context: Context,
  rows: DentistRow[],
  position?: Coordinates,
): Promise<Dentist[]> {
  const nextSlots = await findNextSlots(context, rows);
  return rows.map(row => toDentist(row, nextSlots, position));
}

export async function loadDentist(
  context: Context,
  id: string,
  position?: Coordinates,
): Promise<DentistDetail> {
  const row = await selectDentists(context.database)
    .where('userId', '=', id)
    .executeTakeFirstOrThrow(notFound);
  return {
    ...toDentist(row, await findNextSlots(context, [row]), position),
    workingHours: row.workingHours,
    visitTypes: await listVisitTypes(context.database, id),
  };
}

function toDentist(
  row: DentistRow,
  nextSlots: NextSlots,
  position?: Coordinates,
): Dentist {
  return {
    ...row,
    distanceKm: position && roundKm(haversineKm(position, row)),
    nextSlots: (nextSlots.get(row.id) ?? []).map(isoTimesOf),
  };
}
