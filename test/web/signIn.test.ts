import { ok } from '../support/http';
import { signUpDentist } from '../support/people';
import { expectAccessible } from './support/accessibility';
import { click, field } from './support/controls';
import { expect, test } from './support/fixtures';

const email = 'ana@example.com';

test('a dentist signs in with the right password only', async ({
  page,
  world,
}) => {
  const dentist = await signUpDentist(world, { email });
  await ok(dentist.put('/me/password', { password: 'a long password' }));
  await page.goto('sign-in');
  const password = page.getByRole('textbox', { name: 'Password' });
  await field(page, 'Email').fill(email);
  await password.fill('a wrong guess');
  await password.press('Enter');
  await expect(page.getByText('Wrong email or password.')).toBeVisible();
  await expectAccessible(page);

  await password.fill('a long password');
  await password.press('Enter');
  await expect(page).toHaveURL(/calendar/);
});

test('a mistyped email is explained at its field', async ({ page }) => {
  await page.goto('sign-in');
  await field(page, 'Email').fill('ana@example');
  await click(page, 'Sign in');

  await expect(field(page, 'Email')).toHaveAccessibleDescription(
    /Enter an email address/,
  );
  await expect(field(page, 'Email')).toBeFocused();
});

test('a visitor reads the privacy page in the language that they chose', async ({
  page,
}) => {
  await page.goto('sign-in');
  await page.getByText('Română').click();
  await page.getByRole('link', { name: 'Confidențialitate și date' }).click();

  await expect(
    page.getByRole('heading', { name: 'Cine le vede' }),
  ).toBeVisible();
  await expect(page.getByRole('link', { name: '@' })).toHaveAttribute(
    'href',
    /^mailto:/,
  );
  await expectAccessible(page);
});
