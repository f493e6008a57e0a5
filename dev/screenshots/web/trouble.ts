import type { Stage } from './WebScene';

function isCallTo(paths: string[]) {
  return (url: URL) => paths.includes(url.pathname);
}

/** Opens the page again with these calls left unanswered. */
export function loading(...paths: string[]) {
  return async ({ page }: Stage) => {
    await page.route(isCallTo(paths), () => {});
    await page.reload();
    await page.getByRole('heading', { level: 1 }).waitFor();
  };
}

/** Opens the page again with these calls failing. */
export function failing(...paths: string[]) {
  return async ({ page, t }: Stage) => {
    await page.route(isCallTo(paths), route =>
      route.fulfill({ status: 500, json: { code: 'internal' } }),
    );
    await page.reload();
    await page.getByText(t('common.loadFailed')).first().waitFor();
  };
}
