import { fork } from 'node:child_process';
import { once } from 'node:events';
import { resolve } from 'node:path';
import { START_OF_TEST } from './times';
import type { World, WorldOptions } from './world';

export type RemoteWorld = Awaited<ReturnType<typeof startRemoteWorld>>;

/** The same world in a child process, for Jest and Playwright, which can't load the server. */
export async function startRemoteWorld(options: WorldOptions = {}) {
  const child = fork(
    resolve('test/support/worldProcess.ts'),
    [JSON.stringify(options)],
    { execArgv: ['--import', 'tsx'] },
  );
  const exited = once(child, 'exit');
  const [started] = await Promise.race([once(child, 'message'), exited]);
  if (!started?.url) {
    throw new Error('The server did not start');
  }

  const waiting = new Map();
  child.on('message', reply => waiting.get(reply.id)(reply));

  function remote<Method extends keyof World>(method: Method): World[Method] {
    return (...parameters) =>
      new Promise((succeed, fail) => {
        const id = waiting.size;
        waiting.set(id, ({ result, failure }) =>
          failure ? fail(new Error(failure)) : succeed(result),
        );
        child.send({ id, method, parameters });
      });
  }

  let now = START_OF_TEST;
  return {
    url: started.url as string,
    /** Shows the server's time, for handing to an app. */
    clock: { now: () => new Date(now) },
    setTime(instant: string) {
      now = instant;
      return remote('setTime')(instant);
    },
    reset() {
      now = START_OF_TEST;
      return remote('reset')();
    },
    sql: remote('sql'),
    texts: remote('texts'),
    pushes: remote('pushes'),
    emails: remote('emails'),
    runJob: remote('runJob'),
    deliverNotices: remote('deliverNotices'),
    async stop() {
      child.disconnect();
      await exited;
    },
  };
}
