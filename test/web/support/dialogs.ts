import { expect, type Page } from '@playwright/test';
import { expectAccessible } from './accessibility';

/** A dialog takes the focus just after it appears, and keys pressed before that would go astray. */
export function focusedDialog(page: Page) {
  return page.getByRole('dialog').and(page.locator(':focus-within'));
}

export function dialogButton(page: Page, name: string) {
  return page
    .getByRole('dialog')
    .getByRole('button', { name, exact: true })
    .last();
}

/** Checks that the open dialog is accessible, then closes it with this button. */
export async function confirmDialog(page: Page, name: string) {
  await expect(page.getByRole('dialog')).toBeVisible();
  await expectAccessible(page);
  await dialogButton(page, name).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** Tries to close the tab, and stays. Resolves with the kind of question that the browser asked. */
export async function questionOnClosing(page: Page) {
  const asked = page.waitForEvent('dialog');
  await page.close({ runBeforeUnload: true });
  const question = await asked;
  await question.dismiss();
  return question.type();
}
