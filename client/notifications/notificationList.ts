import { useMutation } from '@tanstack/react-query';
import { useClient } from '../clientContext';
import { usePagedQuery } from '../queries/usePagedQuery';
import { refreshNotifications } from './followNotifications';

export function useNotifications() {
  const { api } = useClient();
  return usePagedQuery({
    queryKey: ['notifications'],
    fetchPage: api.notifications.list,
  });
}

export function useMarkNotificationRead() {
  const client = useClient();
  return useMutation({
    mutationFn: client.api.notifications.markRead,
    onSuccess: () => refreshNotifications(client),
  });
}

export function useMarkAllNotificationsRead() {
  const client = useClient();
  return useMutation({
    mutationFn: client.api.notifications.markAllRead,
    onSuccess: () => refreshNotifications(client),
  });
}
