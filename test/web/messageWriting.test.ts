import { readAll, storedMessages } from '../support/chatting';
import { ok } from '../support/http';
import { expectAccessible } from './support/accessibility';
import { questionOnClosing } from './support/dialogs';
import { expect, test } from './support/fixtures';
import { bubbles, composer, openThread, send } from './support/thread';

let patient, conversation;

test.beforeEach(async ({ page, world, signIn }) => {
  ({ patient, conversation } = await openThread(
    { page, world, signIn },
    'Good morning',
  ));
});

test('a reply is marked sent, then read', async ({ page, world }) => {
  await send(page, 'Hello');
  await expect(page.getByRole('img', { name: 'sent' })).toBeVisible();

  await readAll(world, patient, conversation);

  await expect(page.getByRole('img', { name: 'read' })).toBeVisible();
  await expectAccessible(page);
});

test('Shift and Enter start a new line instead of sending', async ({
  page,
}) => {
  await composer(page).fill('Hello');

  await composer(page).press('Shift+Enter');

  await expect(composer(page)).toHaveValue('Hello\n');
});

test('a message written offline waits, then is delivered once', async ({
  page,
  network,
}) => {
  network.cut();
  await send(page, 'Hello');
  await expect(bubbles(page).last()).toContainText('waiting');

  network.restore();

  await expect(page.getByRole('img', { name: 'sent' })).toBeVisible();
  expect(await storedMessages(patient, conversation)).toMatchObject([
    { body: 'Good morning' },
    { body: 'Hello' },
  ]);
});

test('a refused message shows "failed" and why', async ({ page, network }) => {
  network.cut();
  await send(page, 'Hello');
  await ok(patient.put(`/conversations/${conversation.id}/block`));

  network.restore();

  await expect(bubbles(page).last()).toContainText('failed');
  await expect(page.getByText('This conversation is blocked.')).toBeVisible();
  await expectAccessible(page);
});

test('typed text survives a reload', async ({ page }) => {
  await composer(page).fill('Half a thou');
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(sessionStorage)))
    .toContain('Half a thou');

  await page.reload();

  await expect(composer(page)).toHaveValue('Half a thou');
});

test('closing the tab over a half-written message asks first', async ({
  page,
}) => {
  await composer(page).fill('Half a thou');

  expect(await questionOnClosing(page)).toBe('beforeunload');
});

test('closing the tab over a waiting message asks first', async ({
  page,
  network,
}) => {
  network.cut();
  await send(page, 'Hello');
  await expect(bubbles(page).last()).toContainText('waiting');

  expect(await questionOnClosing(page)).toBe('beforeunload');
});
