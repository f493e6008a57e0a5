import { gzipSync } from 'node:zlib';
import { expect, test } from './support/fixtures';

test.describe('with an empty cache', () => {
  test.use({ ownWindow: {} });

  test('the first page’s markup, scripts and styles fit in 300 kB gzipped', async ({
    page,
  }) => {
    const downloads = [];
    page.on('response', response => {
      if (
        ['document', 'script', 'stylesheet'].includes(
          response.request().resourceType(),
        )
      ) {
        downloads.push(response.body());
      }
    });

    await page.goto('./');
    await expect(page.getByRole('textbox', { name: 'Email' })).toBeVisible();

    const files = await Promise.all(downloads);
    const bytes = files.reduce((sum, file) => sum + gzipSync(file).length, 0);
    expect(bytes).toBeLessThanOrEqual(300_000);
  });

  test('a visitor who opens the calendar downloads only the first page', async ({
    page,
  }) => {
    const scripts = [];
    page.on('request', request => {
      if (request.resourceType() === 'script') {
        scripts.push(request.url());
      }
    });

    await page.goto('calendar');

    await expect(page.getByRole('textbox', { name: 'Email' })).toBeVisible();
    expect(scripts).toHaveLength(1);
  });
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
