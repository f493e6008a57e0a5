import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

/** A relay on loopback between an app and the server, which a test can cut and restore. */
export async function startNetworkLink(serverUrl: string) {
  const open = new Set<Socket>();
  let state: 'up' | 'losingReplies' | 'cut' = 'up';

  const relay = createServer({ noDelay: true }, app => {
    if (state === 'cut') {
      app.destroy();
      return;
    }
    const server = connect({
      port: Number(new URL(serverUrl).port),
      host: '127.0.0.1',
      noDelay: true,
    });
    app.pipe(server);
    server.on('data', data => state === 'up' && app.write(data));
    server.on('close', () => app.end());
    app.on('close', () => server.destroy());
    for (const end of [app, server]) {
      open.add(end);
      end.on('close', () => open.delete(end));
      // A cut link resets its connections, which is the point.
      end.on('error', () => {});
    }
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');

  function cut() {
    state = 'cut';
    open.forEach(end => end.destroy());
  }

  return {
    url: `http://127.0.0.1:${(relay.address() as AddressInfo).port}`,
    cut,
    /** The server still hears the app, but not the other way round. Follow it with `cut`. */
    loseReplies: () => void (state = 'losingReplies'),
    restore: () => void (state = 'up'),
    async stop() {
      cut();
      await once(relay.close(), 'close');
    },
  };
}
