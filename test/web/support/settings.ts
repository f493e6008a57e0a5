import type { Page } from '@playwright/test';
import { ok } from '../../support/http';
import { signUpDentist } from '../../support/people';
import { expectAccessible } from './accessibility';
import { click } from './controls';
import { expect, test as base } from './fixtures';

const PIN = { lat: 46.7771, lon: 23.5872 };

export const test = base.extend({
  dentist: async ({ world }, use) => use(await signUpDentist(world, PIN)),
  openSection: ({ dentist, signIn }, use) =>
    use(section => signIn(dentist, `settings/${section}`)),
});

export const profileOf = async dentist =>
  (await ok(dentist.get('/me'))).dentist;

/** Checks that the filled form is accessible, then saves it. */
export async function save(page: Page) {
  await expectAccessible(page);
  await click(page, 'Save');
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
}
