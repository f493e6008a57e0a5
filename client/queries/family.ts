import type { FamilyMemberBody } from '@molaro/core/api/family';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useClient } from '../clientContext';
import { useUser } from '../state/clientState';
import { refresh } from './refresh';

const queryKey = ['family'];

export function useFamily() {
  const { api } = useClient();
  const enabled = useUser()?.role === 'patient';
  return useQuery({
    queryKey,
    enabled,
    queryFn: api.family.list,
    select: page => page.items,
  });
}

export function useSaveFamilyMember() {
  const { api, queryClient } = useClient();
  return useMutation({
    mutationFn: ({ id, ...body }: FamilyMemberBody & { id?: string }) =>
      id ? api.family.edit(id, body) : api.family.add(body),
    onSuccess: () => refresh(queryClient, queryKey),
  });
}

export function useRemoveFamilyMember() {
  const { api, queryClient } = useClient();
  return useMutation({
    mutationFn: api.family.remove,
    onSuccess: () => refresh(queryClient, queryKey),
  });
}
