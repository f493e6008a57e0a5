import { test as base, expect } from '@playwright/test';
import { startNetworkLink } from '../../support/networkLink';
import { startRemoteWorld, type RemoteWorld } from '../../support/remoteWorld';
import { collectBrowserErrors } from './browserErrors';
import { saveToken } from './saveToken';

export { expect };

interface Fixtures {
  /** The real server, emptied for this test. */
  world: RemoteWorld;
  /** The browser's only way to the server. */
  network: Awaited<ReturnType<typeof startNetworkLink>>;
  /** Opens a page below /app/ as this person, skipping the sign-in form. */
  signIn(person: { token: string }, path?: string): Promise<void>;
  /** Sets the server's clock and the browser's. */
  setTime(instant: string): Promise<void>;
}

export const test = base.extend<Fixtures, { workerWorld: RemoteWorld }>({
  workerWorld: [
    async ({}, use) => {
      const world = await startRemoteWorld({ webRoot: process.env.WEB_ROOT });
      await use(world);
      await world.stop();
    },
    { scope: 'worker' },
  ],

  world: async ({ workerWorld }, use) => {
    await workerWorld.reset();
    await use(workerWorld);
  },

  network: async ({ world }, use) => {
    const network = await startNetworkLink(world.url);
    await use(network);
    await network.stop();
  },

  baseURL: ({ network }, use) => use(`${network.url}/app/`),

  context: async ({ context, world }, use) => {
    await context.clock.setFixedTime(world.clock.now());
    const errors = await collectBrowserErrors(context);
    await use(context);
    expect(errors, 'errors in the browser').toEqual([]);
  },

  signIn: ({ page }, use) =>
    use(async ({ token }, path = './') => {
      await saveToken(page, token);
      await page.goto(path);
    }),

  setTime: ({ context, world }, use) =>
    use(async instant => {
      await world.setTime(instant);
      await context.clock.setFixedTime(instant);
    }),
});
