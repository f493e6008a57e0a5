import type { Page } from '@playwright/test';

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
