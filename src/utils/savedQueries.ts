import { watch, type ClientStore } from '@molaro/client/state/clientState';
import { selectUser } from '@molaro/client/state/sessionSlice';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { DehydratedState, InfiniteData } from '@tanstack/react-query';
import type {
  AsyncStorage,
  PersistQueryClientProviderProps,
} from '@tanstack/react-query-persist-client';

type SavedQuery = DehydratedState['queries'][number];

/** Android can't read back an entry over 2 MB, and a character takes up to three bytes. */
const MAX_SAVED_CHARACTERS = 400_000;

/** How the query cache is saved for reading offline. Call it once the store is rehydrated. */
export function savedQueryOptions(
  storage: AsyncStorage,
  store: ClientStore,
): PersistQueryClientProviderProps['persistOptions'] {
  const owner = () => selectUser(store.getState())?.id ?? 'visitor';

  const persister = createAsyncStoragePersister({
    storage,
    key: 'queries',
    // React Query discards a saved cache whose `buster` differs, so nobody inherits another's.
    serialize: ({ timestamp, clientState }) =>
      JSON.stringify({
        timestamp,
        buster: owner(),
        clientState: {
          mutations: [],
          queries: queriesToSave(clientState.queries),
        },
      }),
  });
  watch(store, owner, () => persister.removeClient());

  return {
    persister,
    buster: owner(),
    maxAge: Infinity,
    dehydrateOptions: {
      // The default leaves out a list whose last refetch failed, which is every list once offline.
      shouldDehydrateQuery: query => query.state.data !== undefined,
    },
  };
}

function queriesToSave(queries: SavedQuery[]): SavedQuery[] {
  const saved: SavedQuery[] = [];
  let room = MAX_SAVED_CHARACTERS;
  for (const query of newestOfEachKindFirst(queries).map(asFirstLoaded)) {
    const size = JSON.stringify(query).length;
    if (size <= room) {
      saved.push(query);
      room -= size;
    }
  }
  return saved;
}

/** So that a hundred searches can't crowd out the appointments. */
function newestOfEachKindFirst(queries: SavedQuery[]): SavedQuery[] {
  const newerOfItsKind = ({ queryKey, state }: SavedQuery) =>
    queries.filter(
      other =>
        other.queryKey[0] === queryKey[0] &&
        other.state.dataUpdatedAt > state.dataUpdatedAt,
    );
  return queries
    .map(query => ({ query, rank: newerOfItsKind(query).length }))
    .sort((first, second) => first.rank - second.rank)
    .map(({ query }) => query);
}

/** Only the first page, and no trace of a refetch that failed or is under way. */
function asFirstLoaded(query: SavedQuery): SavedQuery {
  const { data } = query.state;
  return {
    ...query,
    state: {
      ...query.state,
      data: isPaged(data)
        ? {
            pages: data.pages.slice(0, 1),
            pageParams: data.pageParams.slice(0, 1),
          }
        : data,
      status: 'success',
      error: null,
      fetchFailureReason: null,
      fetchMeta: null,
    },
  };
}

function isPaged(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}
