import type { VisitType, VisitTypeBody } from '@molaro/core/api/visitTypes';
import { MAX_VISIT_TYPES } from '@molaro/core/limits';
import { lockCalendar } from '../calendar/lockCalendar';
import { makeChange } from '../change';
import type { Context } from '../context';
import type { Database } from '../db/database';
import { notFound, Refusal } from '../Refusal';

const columns = ['id', 'name', 'minutes', 'price'] as const;

function selectVisitTypes(database: Database, dentistId: string) {
  return database
    .selectFrom('visitTypes')
    .select(columns)
    .where('dentistId', '=', dentistId);
}

export function listVisitTypes(
  database: Database,
  dentistId: string,
): Promise<VisitType[]> {
  return selectVisitTypes(database, dentistId)
    .orderBy('minutes')
    .orderBy('name')
    .execute();
}

/** Undefined when none was chosen. */
export async function loadVisitType(
  database: Database,
  dentistId: string,
  id?: string | null,
): Promise<VisitType | undefined> {
  return id
    ? selectVisitTypes(database, dentistId)
        .where('id', '=', id)
        .executeTakeFirstOrThrow(notFound)
    : undefined;
}

export function addVisitType(
  context: Context,
  dentistId: string,
  body: VisitTypeBody,
): Promise<VisitType> {
  return makeChange(context, async change => {
    const { database } = await lockCalendar(change, dentistId);
    if ((await listVisitTypes(database, dentistId)).length >= MAX_VISIT_TYPES) {
      throw new Refusal('list_full');
    }
    return database
      .insertInto('visitTypes')
      .values({ dentistId, ...body })
      .returning(columns)
      .executeTakeFirstOrThrow();
  });
}

export function editVisitType(
  database: Database,
  dentistId: string,
  id: string,
  body: VisitTypeBody,
): Promise<VisitType> {
  return database
    .updateTable('visitTypes')
    .set(body)
    .where('id', '=', id)
    .where('dentistId', '=', dentistId)
    .returning(columns)
    .executeTakeFirstOrThrow(notFound);
}

export async function removeVisitType(
  database: Database,
  dentistId: string,
  id: string,
): Promise<void> {
  await database
    .deleteFrom('visitTypes')
    .where('id', '=', id)
    .where('dentistId', '=', dentistId)
    .returning('id')
    .executeTakeFirstOrThrow(notFound);
}
