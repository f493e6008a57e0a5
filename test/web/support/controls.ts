import type { Locator, Page } from '@playwright/test';

export function click(scope: Page | Locator, name: string) {
  return scope.getByRole('button', { name, exact: true }).click();
}

export function field(scope: Page | Locator, label: string) {
  return scope.getByLabel(label, { exact: true });
}
