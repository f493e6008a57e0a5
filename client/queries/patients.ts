import type { PatientsQuery } from '@molaro/core/api/patients';
import { useQuery } from '@tanstack/react-query';
import { useClient } from '../clientContext';
import { usePagedQuery } from './usePagedQuery';

export function usePatients(query: PatientsQuery) {
  const { api } = useClient();
  return usePagedQuery({
    queryKey: ['patients', 'list', query],
    fetchPage: cursor => api.patients.search({ ...query, cursor }),
    keepsPrevious: true,
  });
}

export function usePatient(id: string) {
  const { api } = useClient();
  return useQuery({
    queryKey: ['patients', 'detail', id],
    queryFn: () => api.patients.get(id),
  });
}
