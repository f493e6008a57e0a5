import { useMutation, useQuery } from '@tanstack/react-query';
import { useClient } from '../clientContext';
import { refreshSchedules } from './refreshSchedules';

export function useOffers() {
  const { api } = useClient();
  return useQuery({
    queryKey: ['offers'],
    queryFn: api.offers.list,
    select: page => page.items,
  });
}

export function useAnswerOffer() {
  const { api, queryClient } = useClient();
  return useMutation({
    async mutationFn({
      id,
      answer,
    }: {
      id: string;
      answer: 'accept' | 'decline';
    }) {
      await api.offers[answer](id);
    },
    onSettled: () => refreshSchedules(queryClient),
  });
}
