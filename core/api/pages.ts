import * as z from 'zod';
import { MAX_PAGE_SIZE } from '../limits';
import { queryNumber } from './fields';

export const pageQuery = z.object({
  cursor: z.string().max(2000).optional(),
  limit: queryNumber(z.int().min(1).max(MAX_PAGE_SIZE)).optional(),
});
export type PageQuery = z.output<typeof pageQuery>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function pageOf<Item extends z.ZodType>(item: Item) {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}
