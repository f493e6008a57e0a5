import {
  test as base,
  expect,
  type BrowserContextOptions,
} from '@playwright/test';
import { startNetworkLink } from '../../support/networkLink';
import { startRemoteWorld, type RemoteWorld } from '../../support/remoteWorld';
import { START_OF_TEST } from '../../support/times';
import { openBrowserWindow, type BrowserWindow } from './browserWindow';
import { writeToken } from './saveToken';

export { expect };

interface TestFixtures {
  /** The real server, emptied for this test. */
  world: RemoteWorld;
  /** Tests share a window, which halves their time. Set this for other options, such as a locale. */
  ownWindow: BrowserContextOptions | undefined;
  browserWindow: BrowserWindow;
  /** Opens a page below /app/ as this person, skipping the sign-in form. */
  signIn(person: { token: string }, path?: string): Promise<void>;
  /** Sets the server's clock and the browser's. */
  setTime(instant: string): Promise<void>;
}

interface WorkerFixtures {
  sharedWorld: RemoteWorld;
  sharedWindow: BrowserWindow;
  /** The browser's only way to the server. */
  network: Awaited<ReturnType<typeof startNetworkLink>>;
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  sharedWorld: [
    async ({}, use) => {
      const world = await startRemoteWorld({ webRoot: process.env.WEB_ROOT });
      await use(world);
      await world.stop();
    },
    { scope: 'worker' },
  ],

  network: [
    async ({ sharedWorld }, use) => {
      const network = await startNetworkLink(sharedWorld.url);
      await use(network);
      await network.stop();
    },
    { scope: 'worker' },
  ],

  sharedWindow: [
    async ({ browser, network }, use) => {
      const sharedWindow = await openBrowserWindow(browser, network.url);
      await use(sharedWindow);
      await sharedWindow.close();
    },
    { scope: 'worker' },
  ],

  world: [
    async ({ sharedWorld }, use) => {
      await sharedWorld.reset();
      await use(sharedWorld);
    },
    { auto: true },
  ],

  ownWindow: [undefined, { option: true }],

  browserWindow: async ({ browser, network, sharedWindow, ownWindow }, use) => {
    const browserWindow = ownWindow
      ? await openBrowserWindow(browser, network.url, ownWindow)
      : sharedWindow;
    await use(browserWindow);
    network.restore();
    await (ownWindow ? browserWindow.close() : browserWindow.reset());
  },

  page: async ({ browserWindow }, use) => {
    await use(browserWindow.page);
    expect(browserWindow.errors, 'errors in the browser').toEqual([]);
  },

  context: ({ page }, use) => use(page.context()),

  signIn: ({ page }, use) =>
    use(async ({ token }, path = './') => {
      await writeToken(page, token);
      await page.goto(path);
    }),

  setTime: async ({ context, world }, use) => {
    await use(async instant => {
      await world.setTime(instant);
      await context.clock.setFixedTime(instant);
    });
    await context.clock.setFixedTime(START_OF_TEST);
  },
});
