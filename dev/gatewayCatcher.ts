import { EventEmitter, once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

/** Answers on loopback as Kannel's `sendsms` does, and keeps each call's query. */
export async function startGatewayCatcher(status = 202) {
  const received: Record<string, string>[] = [];
  const arrivals = new EventEmitter();
  const server = createServer((request, response) => {
    const query = Object.fromEntries(
      new URLSearchParams(request.url?.split('?')[1]),
    );
    received.push(query);
    arrivals.emit('text', query);
    response.writeHead(status).end();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/cgi-bin/sendsms?username=molaro&password=secret`,
    received,
    /** Call it before whatever causes the text. */
    next: () =>
      once(arrivals, 'text').then(([query]): Record<string, string> => query),
    async stop() {
      server.closeAllConnections();
      await once(server.close(), 'close');
    },
  };
}
