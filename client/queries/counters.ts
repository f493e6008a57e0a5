import type { Counters } from '@molaro/core/api/notifications';
import { useQuery } from '@tanstack/react-query';
import { useClient } from '../clientContext';
import { useUser } from '../state/clientState';

const NOTHING_WAITING: Counters = {
  notifications: 0,
  messages: 0,
  requests: 0,
};

/** The numbers on the bell and the tabs. */
export function useCounters(): Counters {
  const { api } = useClient();
  const enabled = Boolean(useUser()?.role);
  const { data } = useQuery({
    queryKey: ['counters'],
    queryFn: api.notifications.counters,
    enabled,
  });
  return enabled && data ? data : NOTHING_WAITING;
}
