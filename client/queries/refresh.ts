import type { QueryClient, QueryKey } from '@tanstack/react-query';

/** Refetches after a change on the server. */
export async function refresh(
  queryClient: QueryClient,
  queryKey: QueryKey,
): Promise<void> {
  await untilNextPagesArrive(queryClient, queryKey);
  // Invalidating restarts every fetch but a first one, which may predate the change too.
  await queryClient.cancelQueries({
    queryKey,
    type: 'active',
    predicate: query => query.state.data === undefined,
  });
  await queryClient.invalidateQueries({ queryKey });
}

/** A refetch would cancel a page that the user has asked for, and reload only the earlier ones. */
function untilNextPagesArrive(queryClient: QueryClient, queryKey: QueryKey) {
  const growingLists = queryClient
    .getQueryCache()
    .findAll({ queryKey, type: 'active', fetchStatus: 'fetching' })
    .filter(query => query.state.fetchMeta?.fetchMore);
  return Promise.allSettled(growingLists.map(query => query.promise));
}
