import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { failing, loading } from '../trouble';
import type { WebScene } from '../WebScene';

const path = 'messages';

function openThread(page: Page, name = 'Andrei Toma') {
  return page.getByRole('link', { name }).click();
}

async function chooseOption(
  page: Page,
  t: TFunction,
  option: 'chat.block' | 'chat.report',
) {
  await page.getByLabel(t('chat.options')).click();
  await page.getByRole('menuitem', { name: t(option) }).click();
}

async function send(page: Page, t: TFunction, text: string) {
  await page.getByLabel(t('chat.write')).fill(text);
  await page.keyboard.press('Enter');
}

export const scenes: WebScene[] = [
  { name: 'loading', path, arrange: loading('/conversations') },
  { name: 'failed', path, arrange: failing('/conversations') },
  { name: 'list', path },
  { name: 'empty', path, login: 'newDentist' },
  { name: 'thread', path, arrange: ({ page }) => openThread(page) },
  {
    name: 'thread-offline',
    path,
    async arrange({ page, t, goOffline }) {
      await openThread(page);
      await page.getByRole('article').first().waitFor();
      await goOffline();
      await send(page, t, 'Ring the bell if the gate is closed.');
      await page.getByLabel(t('chat.options')).click();
    },
  },
  {
    name: 'report',
    path,
    async arrange({ page, t }) {
      await openThread(page);
      await chooseOption(page, t, 'chat.report');
      await page.getByLabel(t('chat.reportReasons.spam')).check();
    },
  },
  {
    name: 'thread-blocked',
    path,
    async arrange({ page, t }) {
      await openThread(page, 'The new filling');
      // The server refuses text with a NUL in it, which shows a failed message.
      await send(page, t, 'Come by tomorrow and I will adjust it.\0');
      await chooseOption(page, t, 'chat.block');
      await page.getByRole('button', { name: t('chat.block') }).click();
    },
  },
];
