import type { DateRange } from '@molaro/core/api/dateRange';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useClient } from '../clientContext';

export function useStatistics(range: DateRange) {
  const { api } = useClient();
  return useQuery({
    queryKey: ['statistics', range],
    queryFn: () => api.statistics.get(range),
    placeholderData: keepPreviousData,
  });
}
