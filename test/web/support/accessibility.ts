import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

/** Fails on any problem that axe rates serious or critical. */
export async function expectAccessible(page: Page) {
  // A colour that is still fading in would be judged at a passing shade.
  await page.addStyleTag({ content: '* { transition: none !important }' });
  const { violations } = await new AxeBuilder({ page })
    // Otherwise each check opens a second tab, which only pages with foreign frames need.
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  const problems = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`),
    );
  expect(problems).toEqual([]);
}
