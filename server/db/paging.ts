import type { Page } from '@molaro/core/api/pages';
import * as z from 'zod';
import { badField } from '../Refusal';

// A cursor holds the sort key of the last row given, so a page costs the same at any depth.

export const cursorInstant = z.iso
  .datetime()
  .transform(instant => new Date(instant));

export function readCursor<Key>(
  cursor: string | undefined,
  shape: z.ZodType<Key>,
): Key | undefined {
  if (!cursor) {
    return undefined;
  }
  try {
    return shape.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw badField('cursor', 'invalid');
  }
}

/** Takes rows fetched with `limit + 1`: the extra one shows that another page follows. */
export function cutPage<Row>(
  rows: Row[],
  limit: number,
  sortKeyOf: (row: Row) => unknown,
): Page<Row> {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit),
    nextCursor: last
      ? Buffer.from(JSON.stringify(sortKeyOf(last))).toString('base64url')
      : null,
  };
}

export function onlyPage<Item>(items: Item[]): Page<Item> {
  return { items, nextCursor: null };
}
