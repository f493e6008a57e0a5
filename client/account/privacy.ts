import { useMutation, useQuery } from '@tanstack/react-query';
import { useClient } from '../clientContext';

export const privacyTopics = [
  'stored',
  'visible',
  'notices',
  'location',
  'device',
  'deletion',
] as const;

export function useSupportEmail(): string | undefined {
  const { api } = useClient();
  return useQuery({ queryKey: ['support'], queryFn: api.account.support }).data
    ?.email;
}

/** Fetches the user's data as JSON and hands it on, keeping no copy. */
export function useDataExport<Outcome>(
  deliver: (json: string) => Outcome | Promise<Outcome>,
) {
  const { api } = useClient();
  return useMutation({
    mutationFn: async () =>
      deliver(JSON.stringify(await api.account.exportData(), null, 1)),
  });
}
