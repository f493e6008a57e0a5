import type { Page } from '@playwright/test';
import { TOKEN_KEY } from '../../../web/state/tokenStore';

/** Storage belongs to an origin, and this is the lightest page on ours. */
export const PAGE_WITHOUT_APP = '/health';

/** Leaves a token where an earlier sign-in would have. The tab must be on our origin. */
export async function writeToken(page: Page, token: string) {
  await page.evaluate(entry => localStorage.setItem(entry.key, entry.token), {
    key: TOKEN_KEY,
    token,
  });
}

/** The same from a new tab. */
export async function saveToken(page: Page, token: string) {
  await page.goto(PAGE_WITHOUT_APP);
  await writeToken(page, token);
}
