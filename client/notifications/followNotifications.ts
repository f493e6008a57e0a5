import type { Client } from '../createClient';
import { refresh } from '../queries/refresh';

export async function refreshNotifications({
  queryClient,
}: Client): Promise<void> {
  await Promise.all([
    refresh(queryClient, ['notifications']),
    refresh(queryClient, ['counters']),
  ]);
}

/** Keeps the list and the bell in step with the server. Returns how to stop. */
export function followNotifications(client: Client): () => void {
  const onChange = () => refreshNotifications(client);
  client.socket
    .on('notification:new', onChange)
    .on('notification:read', onChange);
  return () => {
    client.socket
      .off('notification:new', onChange)
      .off('notification:read', onChange);
  };
}
