import type { VisitTypeBody } from '@molaro/core/api/visitTypes';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useClient } from '../clientContext';
import { refresh } from './refresh';

const queryKey = ['visitTypes'];

export function useVisitTypes() {
  const { api } = useClient();
  return useQuery({
    queryKey,
    queryFn: api.visitTypes.list,
    select: page => page.items,
  });
}

export function useSaveVisitType() {
  const { api, queryClient } = useClient();
  return useMutation({
    mutationFn: ({ id, ...body }: VisitTypeBody & { id?: string }) =>
      id ? api.visitTypes.edit(id, body) : api.visitTypes.add(body),
    onSuccess: () => refresh(queryClient, queryKey),
  });
}

export function useRemoveVisitType() {
  const { api, queryClient } = useClient();
  return useMutation({
    mutationFn: api.visitTypes.remove,
    onSuccess: () => refresh(queryClient, queryKey),
  });
}
