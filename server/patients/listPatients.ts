import { idField, storable } from '@molaro/core/api/fields';
import type { Page } from '@molaro/core/api/pages';
import type {
  ListedPatient,
  PatientDetail,
  PatientsQuery,
} from '@molaro/core/api/patients';
import { DEFAULT_PAGE_SIZE } from '@molaro/core/limits';
import { searchWordsOf, withoutInvisibleMarks } from '@molaro/core/text';
import { sql, type InferResult } from 'kysely';
import * as z from 'zod';
import type { Context } from '../context';
import { containing } from '../db/likePattern';
import { cutPage, readCursor } from '../db/paging';
import { isDueForRecall } from '../recall/isDue';
import { notFound } from '../Refusal';
import { selectStatusCounts, sumByStatus } from '../statistics/statusCounts';
import { nextVisitOfRecord } from './nextVisit';
import { patientJson } from './patientView';

const cursorShape = z.tuple([z.boolean(), z.string().check(storable), idField]);

const PHONE_LIKE = /^[+(\s]*\d[\d\s()./-]*$/;

function selectRecords({ database }: Context, dentistId: string) {
  return database
    .selectFrom('patientRecords')
    .where('dentistId', '=', dentistId)
    .orderBy('deleted')
    .orderBy('foldedName')
    .orderBy('id');
}

function isDue({ clock }: Context, dentistId: string) {
  const recallMonths = sql`(select recall_months from dentist_profiles where user_id = ${dentistId})`;
  return isDueForRecall(clock.now(), recallMonths);
}

function selectPatients(context: Context, dentistId: string) {
  return selectRecords(context, dentistId).select([
    patientJson.as('patient'),
    'foldedName',
    'lastVisitAt',
    nextVisitOfRecord(context.clock.now()),
    sql<boolean>`${isDue(context, dentistId)} is true`.as('dueForRecall'),
  ]);
}

function toListedPatient(
  row: InferResult<ReturnType<typeof selectPatients>>[number],
): ListedPatient {
  return {
    ...row.patient,
    lastVisitAt: row.lastVisitAt?.toISOString() ?? null,
    nextVisitAt: row.nextVisitAt?.toISOString() ?? null,
    dueForRecall: row.dueForRecall,
  };
}

/** A number is one word however it is spaced. `0721…` needs no more: `+40721…` contains it. */
function wordsOf(query: string): string[] {
  return PHONE_LIKE.test(withoutInvisibleMarks(query))
    ? [query.replace(/\D/g, '').replace(/^00(?=\d{4})/, '')]
    : searchWordsOf(query);
}

/** By name, with deleted accounts last. */
export async function listPatients(
  context: Context,
  dentistId: string,
  query: PatientsQuery,
): Promise<Page<ListedPatient>> {
  const { limit = DEFAULT_PAGE_SIZE } = query;
  const after = readCursor(query.cursor, cursorShape);

  // The index alone answers a search, so only the rows of one page are read.
  let matches = selectRecords(context, dentistId).select('id');
  for (const pattern of wordsOf(query.q ?? '').map(containing)) {
    matches = matches.where(
      sql<boolean>`(folded_name like ${pattern} or phone like ${pattern})`,
    );
  }
  if (query.due) {
    matches = matches.where(isDue(context, dentistId));
  }
  if (after) {
    matches = matches.where(
      sql<boolean>`(deleted, folded_name, id) > (${sql.join(after)})`,
    );
  }

  const rows = await selectPatients(context, dentistId)
    .where(sql<boolean>`id = any(array${matches.limit(limit + 1)})`)
    .execute();
  const page = cutPage(rows, limit, row => [
    row.patient.deleted,
    row.foldedName,
    row.patient.id,
  ]);
  return { ...page, items: page.items.map(toListedPatient) };
}

export async function loadPatient(
  context: Context,
  dentistId: string,
  id: string,
): Promise<PatientDetail> {
  const row = await selectPatients(context, dentistId)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(notFound);
  const counts = await selectStatusCounts(context.database, dentistId)
    .where('recordId', '=', id)
    .execute();
  return { ...toListedPatient(row), counts: sumByStatus(counts).counts };
}
