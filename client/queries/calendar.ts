import type { DateRange } from '@molaro/core/api/dateRange';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useClient } from '../clientContext';
import { refreshSchedules } from './refreshSchedules';

export function useCalendar(range: DateRange) {
  const { api } = useClient();
  return useQuery({
    queryKey: ['calendar', range],
    queryFn: () => api.calendar.get(range),
  });
}

export function useBlockTime() {
  const { api, queryClient } = useClient();
  return useMutation({
    mutationFn: api.calendar.block,
    onSettled: () => refreshSchedules(queryClient),
  });
}

export function useRemoveBlock() {
  const { api, queryClient } = useClient();
  return useMutation({
    mutationFn: api.calendar.unblock,
    onSettled: () => refreshSchedules(queryClient),
  });
}
