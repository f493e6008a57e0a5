import type { Client } from '../createClient';
import { refresh } from '../queries/refresh';
import { selectIsOffline } from '../state/connectionSlice';
import { watch } from '../state/clientState';
import { createBackoff } from './backoff';

/** Finds the way back after an outage, and refetches what was missed. Returns how to stop. */
export function stayConnected(client: Client): () => void {
  const { store, socket, session, queryClient } = client;
  const backoff = createBackoff();
  let isStopped = false;

  async function recover() {
    const isHealthy = await client.checkConnection();
    if (isStopped) {
      return;
    }
    if (!isHealthy) {
      backoff.retryLater(recover);
    } else if (session.hasToken() && !socket.active) {
      // An active socket is already on its way back, and connecting it again would double every event.
      socket.connect();
    }
  }

  const stopWatching = watch(store, selectIsOffline, isOffline => {
    if (isOffline) {
      backoff.reset();
      backoff.retryLater(recover);
    } else {
      refresh(queryClient, []);
    }
  });

  // Socket.IO gives up when the server turns it away. An HTTP call tells an ended sign-in from an outage.
  const onRefused = () => backoff.retryLater(recover);
  const onDisconnect = (reason: string) => {
    if (reason !== 'io client disconnect') {
      recover();
    }
  };
  socket.on('connect_error', onRefused).on('disconnect', onDisconnect);

  session.restore().then(recover);

  return () => {
    isStopped = true;
    stopWatching();
    backoff.reset();
    socket
      .off('connect_error', onRefused)
      .off('disconnect', onDisconnect)
      .disconnect();
  };
}
