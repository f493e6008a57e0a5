import type { Page } from '@playwright/test';

/** An appointment, a block or a held time on the grid, by how its description starts. */
export function entry(page: Page, start: string) {
  return page
    .getByRole('table')
    .getByRole('button', { name: new RegExp(`^${start}`) });
}

/** The point on the grid for a clinic time, such as `2027-01-26 10:00`. */
export async function pointAt(page: Page, when: string) {
  await page.locator('[aria-busy=false]').waitFor();
  // The grid shifts a little when the font arrives.
  await page.evaluate(() => document.fonts.ready);
  const [date, time] = when.split(' ');
  const column = await page
    .locator(`[role=cell][data-date="${date}"]`)
    .boundingBox();
  const row = await page
    .locator(`[data-time="${time}:00"]`)
    .last()
    .boundingBox();
  return [column.x + column.width / 2, row.y + row.height / 2] as const;
}

export async function dragMouse(page: Page, from, to) {
  await page.mouse.move(...from);
  await page.mouse.down();
  await page.mouse.move(...to, { steps: 4 });
  await page.mouse.up();
}

export async function drag(page: Page, from: string, to: string) {
  await dragMouse(page, await pointAt(page, from), await pointAt(page, to));
}
