import type { Page } from '@playwright/test';
import { TOKEN_KEY } from '../../../web/state/tokenStore';

/** Leaves a token where an earlier sign-in would have. */
export async function saveToken(page: Page, token: string) {
  // Storage belongs to an origin, and this is the lightest page on ours.
  await page.goto('/health');
  await page.evaluate(entry => localStorage.setItem(entry.key, entry.token), {
    key: TOKEN_KEY,
    token,
  });
}
