import { millisecondsOf } from '@molaro/core/time';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useClient } from '../clientContext';
import { useNow } from '../useNow';
import { refreshSchedules } from './refreshSchedules';

interface OfferAnswer {
  id: string;
  answer: 'accept' | 'decline';
}

/** One mutation answers them all, so that a refusal can still be explained once its offer has gone. */
export function useOpenOffers() {
  const { api, queryClient } = useClient();
  const now = useNow().getTime();
  const { data } = useQuery({ queryKey: ['offers'], queryFn: api.offers.list });
  const answering = useMutation({
    async mutationFn({ id, answer }: OfferAnswer) {
      await api.offers[answer](id);
    },
    onSettled: () => refreshSchedules(queryClient),
  });
  const offers =
    data?.items.filter(offer => millisecondsOf(offer.expiresAt) > now) ?? [];
  return { offers, answering };
}
