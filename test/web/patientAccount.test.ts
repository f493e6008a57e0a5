import { readFile } from 'node:fs/promises';
import { signUpPatient } from '../support/people';
import { expectAccessible } from './support/accessibility';
import { click } from './support/controls';
import { expect, test } from './support/fixtures';

const email = 'ana@example.com';

test('a patient downloads their data', async ({ page, world, signIn }) => {
  await signIn(await signUpPatient(world, { email }));
  const download = page.waitForEvent('download');
  await click(page, 'Export my data');

  const file = await (await download).path();
  expect(JSON.parse(await readFile(file, 'utf8')).user.email).toBe(email);
});

test('a patient deletes their account', async ({ page, world, signIn }) => {
  const patient = await signUpPatient(world);
  await signIn(patient);
  await click(page, 'Delete my account');
  const dialog = page.getByRole('dialog');
  await expect(dialog).toContainText('Your messages stay with your dentists');
  await expectAccessible(page);
  await click(dialog, 'Delete');

  await expect(page).toHaveURL(/sign-in/);
  expect((await patient.get('/me')).status).toBe(401);
});
