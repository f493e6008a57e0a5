import type { Client } from '../createClient';
import { refresh } from './refresh';
import { refreshSchedules } from './refreshSchedules';

/** Keeps appointments and the account in step with the server. Returns how to stop. */
export function followAnnouncements({
  socket,
  queryClient,
  checkConnection,
}: Client): () => void {
  // Nothing announced while the socket was down is announced again.
  const onConnect = () => refresh(queryClient, []);
  const onScheduleChange = () => refreshSchedules(queryClient);

  socket
    .on('connect', onConnect)
    .on('appointment:changed', onScheduleChange)
    .on('calendar:changed', onScheduleChange)
    .on('account:changed', checkConnection);

  return () => {
    socket
      .off('connect', onConnect)
      .off('appointment:changed', onScheduleChange)
      .off('calendar:changed', onScheduleChange)
      .off('account:changed', checkConnection);
  };
}
