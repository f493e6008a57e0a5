import type { Page } from '@molaro/core/api/pages';
import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;

interface PagedQueryOptions<Item> {
  queryKey: QueryKey;
  fetchPage(cursor: string | undefined): Promise<Page<Item>>;
  enabled?: boolean;
  /** Shows the last results while the next load, as a search field needs. */
  keepsPrevious?: boolean;
}

const FIRST_PAGE = '';

function itemsOf<Item>({ pages }: InfiniteData<Page<Item>>): Item[] {
  return pages.flatMap(page => page.items);
}

/** A list that loads page by page. Its `data` is the items of all pages so far. */
export function usePagedQuery<Item>({
  queryKey,
  fetchPage,
  enabled,
  keepsPrevious,
}: PagedQueryOptions<Item>): PagedQuery<Item> {
  return useInfiniteQuery({
    queryKey,
    enabled,
    queryFn: ({ pageParam }) => fetchPage(pageParam || undefined),
    initialPageParam: FIRST_PAGE,
    getNextPageParam: page => page.nextCursor,
    select: itemsOf<Item>,
    placeholderData: keepsPrevious ? keepPreviousData : undefined,
  });
}

/** For a list that is scrolled near its end. After a failure it leaves retrying to the user. */
export function loadMore<Item>(query: PagedQuery<Item>): void {
  if (query.hasNextPage && !query.isFetching && !query.isError) {
    query.fetchNextPage();
  }
}
