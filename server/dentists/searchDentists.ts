import type { Dentist, DentistsQuery } from '@molaro/core/api/dentists';
import { idField, storable } from '@molaro/core/api/fields';
import type { Page, PageQuery } from '@molaro/core/api/pages';
import { haversineKm, type Coordinates } from '@molaro/core/distance';
import {
  DENTIST_PAGE_SIZE,
  NEAR_ME_RADIUS_KM,
  NEAR_ME_RESULTS,
} from '@molaro/core/limits';
import { sql } from 'kysely';
import * as z from 'zod';
import type { Context } from '../context';
import { containing } from '../db/likePattern';
import { cutPage, onlyPage, readCursor } from '../db/paging';
import { positionIn, selectDentists, toDentists } from './dentistView';
import { spellingsToFind } from './searchText';

type Matches = ReturnType<typeof selectDentists>;

const cursorShape = z.tuple([z.string().check(storable), idField]);

export async function searchDentists(
  context: Context,
  query: DentistsQuery,
): Promise<Page<Dentist>> {
  let matches = selectDentists(context.database);
  for (const spellings of spellingsToFind(query.q ?? '')) {
    matches = matches.where(expression =>
      expression.or(
        spellings.map(word =>
          expression('searchText', 'like', containing(word)),
        ),
      ),
    );
  }
  const position = positionIn(query);
  const page = position
    ? await nearest(matches, position)
    : await byName(matches, query);
  return { ...page, items: await toDentists(context, page.items, position) };
}

async function byName(
  matches: Matches,
  { cursor, limit = DENTIST_PAGE_SIZE }: PageQuery,
) {
  const after = readCursor(cursor, cursorShape);
  const remaining = after
    ? matches.where(sql<boolean>`(sort_name, user_id) > (${sql.join(after)})`)
    : matches;
  const rows = await remaining
    .orderBy('sortName')
    .orderBy('userId')
    .limit(limit + 1)
    .execute();
  return cutPage(rows, limit, row => [row.sortName, row.id]);
}

async function nearest(matches: Matches, position: Coordinates) {
  const point = sql`earth_point(${position.lat}, ${position.lon})`;
  const rows = await matches
    // The box only ends the index scan early; the exact distance decides below.
    .where(
      sql<boolean>`position <@ cube_enlarge(${point}, ${NEAR_ME_RADIUS_KM}, 3)`,
    )
    .orderBy(sql`position <-> ${point}`)
    .limit(NEAR_ME_RESULTS)
    .execute();
  return onlyPage(
    rows.filter(row => haversineKm(position, row) <= NEAR_ME_RADIUS_KM),
  );
}
