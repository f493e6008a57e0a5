import { expectAccessible } from './support/accessibility';
import { confirmDialog } from './support/dialogs';
import { expect, test } from './support/fixtures';
import { composer, openThread } from './support/thread';

test.beforeEach(({ page, world, signIn }) =>
  openThread({ page, world, signIn }, 'Good morning'),
);

async function chooseOption(page, name) {
  await page.getByLabel('Conversation options').click();
  await page.getByRole('menuitem', { name }).click();
}

test('blocking closes the thread until it is unblocked', async ({ page }) => {
  await chooseOption(page, 'Block');
  await confirmDialog(page, 'Block');
  await expect(page.getByText('You blocked this conversation.')).toBeVisible();
  await expect(composer(page)).toBeHidden();

  await page.getByRole('button', { name: 'Unblock' }).click();

  await expect(composer(page)).toBeVisible();
});

test('a report reaches support with its reason', async ({ page, world }) => {
  await chooseOption(page, 'Report');
  await page.getByLabel('Abuse or harassment').check();
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Send report' }).click();

  await expect(page.getByText('Report sent.')).toBeVisible();
  expect((await world.emails()).at(-1)).toMatchObject({
    to: 'support@example.com',
    text: expect.stringContaining('Reason: abuse'),
  });
});

test('closing a dialog gives the focus back to the options button', async ({
  page,
}) => {
  await chooseOption(page, 'Report');

  await page.getByRole('button', { name: 'Cancel' }).click();

  await expect(
    page.getByRole('button', { name: 'Conversation options' }),
  ).toBeFocused();
});
