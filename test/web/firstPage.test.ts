import { gzipSync } from 'node:zlib';
import { expect, test } from './support/fixtures';

/** Opens a page as a visitor. Resolves with what it loaded, from the cache too. */
async function repliesOnOpening(page, path, ...kinds) {
  const replies = [];
  const keep = reply => replies.push(reply);
  page.on('response', keep);
  await page.goto(path);
  await expect(page.getByRole('textbox', { name: 'Email' })).toBeVisible();
  page.off('response', keep);
  return replies.filter(reply =>
    kinds.includes(reply.request().resourceType()),
  );
}

test('the first page’s markup, scripts and styles fit in 300 kB gzipped', async ({
  page,
}) => {
  const replies = await repliesOnOpening(
    page,
    './',
    'document',
    'script',
    'stylesheet',
  );

  const files = await Promise.all(replies.map(reply => reply.body()));
  const bytes = files.reduce((sum, file) => sum + gzipSync(file).length, 0);
  expect(bytes).toBeLessThanOrEqual(300_000);
});

test('a visitor who opens the calendar downloads only the first page', async ({
  page,
}) => {
  expect(await repliesOnOpening(page, 'calendar', 'script')).toHaveLength(1);
});

test('the first page’s short style sheet covers every Mantine part on it', async ({
  page,
}) => {
  await page.goto('./');
  await expect(page.getByRole('textbox', { name: 'Email' })).toBeVisible();

  const mantineClasses = (await page.content()).match(/\bm_[0-9a-f]+/g);
  const rules = await page.evaluate(() =>
    [...document.styleSheets]
      .flatMap(sheet => [...sheet.cssRules].map(rule => rule.cssText))
      .join(),
  );

  expect(mantineClasses.filter(name => !rules.includes(name))).toEqual([]);
});
