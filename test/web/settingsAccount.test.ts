import { ok } from '../support/http';
import { visitorOf } from '../support/people';
import { at } from '../support/times';
import { click } from './support/controls';
import { confirmDialog } from './support/dialogs';
import { expect } from './support/fixtures';
import { save, test } from './support/settings';

test('changing the password takes the current one', async ({
  page,
  world,
  dentist,
  openSection,
  setTime,
}) => {
  await ok(dentist.put('/me/password', { password: 'the old password' }));
  await setTime(at('2027-01-25 09:00'));
  await openSection('password');
  await page.getByLabel('New password').fill('the new password');
  await click(page, 'Save');
  await expect(page.getByText('The current password is wrong.')).toBeVisible();

  await page.getByLabel('Current password').fill('the old password');
  await save(page);
  const login = await visitorOf(world).post('/auth/login', {
    email: dentist.email,
    password: 'the new password',
  });
  expect(login.status).toBe(200);
});

test('a chosen language applies to the page and to the account', async ({
  page,
  dentist,
  openSection,
}) => {
  await openSection('profile');
  await page.getByText('Română').click();

  await expect(page.getByRole('heading', { name: 'Setări' })).toBeVisible();
  await expect
    .poll(() => ok(dentist.get('/me')))
    .toMatchObject({ language: 'ro' });
});

test('signing out ends the sign-in on the server, even from a half-edited form', async ({
  page,
  dentist,
  openSection,
}) => {
  await openSection('profile');
  await page.getByLabel('Clinic name').fill('Zâmbet Nou');
  await click(page, 'Sign out');
  await confirmDialog(page, 'Sign out');

  await expect(page).toHaveURL(/sign-in/);
  await expect.poll(async () => (await dentist.get('/me')).status).toBe(401);
});
