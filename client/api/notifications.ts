import type { Counters, Notification } from '@molaro/core/api/notifications';
import type { Page } from '@molaro/core/api/pages';
import type { Http } from '../connection/http';

export function notificationCalls(http: Http) {
  return {
    list: (cursor?: string) =>
      http.get<Page<Notification>>('/notifications', { cursor }),
    markRead: (id: string) => http.post(`/notifications/${id}/read`),
    markAllRead: () => http.post('/notifications/read'),
    counters: () => http.get<Counters>('/counters'),
  };
}
