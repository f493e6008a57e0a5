import type {
  Dentist,
  DentistDetail,
  DentistsQuery,
  SlotsQuery,
} from '@molaro/core/api/dentists';
import type { Page } from '@molaro/core/api/pages';
import {
  useQuery,
  type InfiniteData,
  type QueryClient,
} from '@tanstack/react-query';
import { useClient } from '../clientContext';
import { usePagedQuery } from './usePagedQuery';

// Visitors have no socket, and nobody hears of other patients' bookings.
const SLOTS_REFRESH_INTERVAL = 15_000;

export function useDentistSearch(query: DentistsQuery) {
  const { api } = useClient();
  return usePagedQuery({
    queryKey: ['dentists', 'search', query],
    fetchPage: cursor => api.dentists.search({ ...query, cursor }),
    keepsPrevious: true,
  });
}

/** Starts from the copy in a loaded search, so that it opens at once, offline too. */
export function useDentist(id: string) {
  const { api, queryClient } = useClient();
  return useQuery({
    queryKey: ['dentists', 'detail', id],
    queryFn: () => api.dentists.get(id),
    initialData: () => searchedCopy(queryClient, id),
  });
}

export function useSlotWeek(
  dentistId: string,
  query: SlotsQuery,
  enabled: boolean,
) {
  const { api } = useClient();
  return useQuery({
    queryKey: ['slots', 'week', dentistId, query],
    queryFn: () => api.dentists.slots(dentistId, query),
    enabled,
    refetchInterval: SLOTS_REFRESH_INTERVAL,
  });
}

export function useNextFreeDay(dentistId: string, query: SlotsQuery) {
  const { api } = useClient();
  return useQuery({
    queryKey: ['slots', 'nextFreeDay', dentistId, query],
    queryFn: () => api.dentists.nextFreeDay(dentistId, query),
    select: reply => reply.date,
  });
}

function searchedCopy(
  queryClient: QueryClient,
  id: string,
): DentistDetail | undefined {
  const found = queryClient
    .getQueriesData<InfiniteData<Page<Dentist>>>({
      queryKey: ['dentists', 'search'],
    })
    .flatMap(([, list]) => list?.pages.flatMap(page => page.items) ?? [])
    .find(dentist => dentist.id === id);
  return found && { ...found, workingHours: [], visitTypes: [] };
}
