import type { Browser, BrowserContextOptions } from '@playwright/test';
import { START_OF_TEST } from '../../support/times';
import { collectBrowserErrors } from './browserErrors';
import { PAGE_WITHOUT_APP } from './saveToken';

const DESK = { width: 1280, height: 720 };

export type BrowserWindow = Awaited<ReturnType<typeof openBrowserWindow>>;

/** A window with one tab, which waits on the server's origin without the app. */
export async function openBrowserWindow(
  browser: Browser,
  serverUrl: string,
  options?: BrowserContextOptions,
) {
  const context = await browser.newContext({
    baseURL: `${serverUrl}/app/`,
    viewport: DESK,
    locale: 'en-GB',
    // Two hours behind the clinic, so that a time shown in the browser's zone fails its test.
    timezoneId: 'Europe/London',
    reducedMotion: 'reduce',
    ...options,
  });
  await context.clock.setFixedTime(START_OF_TEST);
  const errors = await collectBrowserErrors(context);
  const page = await context.newPage();
  await page.goto(PAGE_WITHOUT_APP);

  /** Removes what a test has left, except the cached scripts and styles. */
  async function reset() {
    const otherTabs = context.pages().filter(tab => tab !== page);
    await Promise.all(otherTabs.map(tab => tab.close()));
    await page.goto(PAGE_WITHOUT_APP);
    await page.unrouteAll();
    await page.setViewportSize(DESK);
    await page.evaluate(() => {
      localStorage.clear();
      sessionStorage.clear();
    });
    await page.mouse.move(0, 0);
    await context.clearPermissions();
    errors.length = 0;
  }

  return { page, errors, reset, close: () => context.close() };
}
