import { readFile } from 'node:fs/promises';
import { ok } from '../support/http';
import {
  codeSentTo,
  signIn as signInByCode,
  signUpDentist,
  signUpPatient,
} from '../support/people';
import { freeStarts } from '../support/visits';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';

const email = 'ana@example.com';
const click = (page, name) => page.getByRole('button', { name }).click();
const field = (page, label) => page.getByLabel(label, { exact: true });

async function askForCode(page) {
  await page.goto('sign-in');
  await click(page, 'Create account');
  await field(page, 'Email').fill(email);
  await click(page, 'Send code');
  await expect(field(page, 'Code')).toBeFocused();
}

test.describe('acceptance checks', () => {
  test('New dentist setup', async ({ page, world, signIn }) => {
    const dentist = await signInByCode(world);
    await signIn(dentist);
    await click(page, 'I’m a dentist');
    await field(page, 'Display name').fill('Dr. Ana Pop');
    await field(page, 'Clinic name').fill('Dental Pop');
    await field(page, 'Phone').fill('0264 123 456');
    await expectAccessible(page);
    await click(page, 'Continue');
    await field(page, 'Address').fill('Str. Horea 12, Cluj-Napoca');
    await expect(
      page.getByRole('radio', { name: 'Cluj' }).first(),
    ).toBeChecked();
    await expectAccessible(page);
    await click(page, 'Continue');
    await field(page, 'Slot length (minutes)').fill('30');
    await page.getByRole('switch', { name: 'Monday' }).press('Space');
    await field(page, 'Monday, from').fill('9:00');
    await field(page, 'Monday, until').fill('12:00');
    await expectAccessible(page);
    await click(page, 'Save');

    await expect(page).toHaveURL(/calendar/);
    const patient = await signUpPatient(world);
    expect(await freeStarts(patient, dentist, '2027-01-25')).toHaveLength(6);
    expect(await freeStarts(patient, dentist, '2027-02-01')).toHaveLength(6);
  });
});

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

test('a wrong code is explained, and the right one still works', async ({
  page,
  world,
}) => {
  await askForCode(page);
  const code = await codeSentTo(world, email);
  await field(page, 'Code').fill(code === '000000' ? '111111' : '000000');
  await click(page, 'Confirm');

  await expect(field(page, 'Code')).toHaveAccessibleDescription(
    'That code is wrong or has expired.',
  );
  await expectAccessible(page);

  await field(page, 'Code').fill(code);
  await click(page, 'Confirm');
  await expect(page).toHaveURL(/setup/);
});

test('a patient who signs up is pointed to the app', async ({
  page,
  world,
}) => {
  await askForCode(page);
  await field(page, 'Code').fill(await codeSentTo(world, email));
  await click(page, 'Confirm');
  await expect(page.getByText('How will you use Molaro?')).toBeVisible();
  await expectAccessible(page);
  await click(page, 'I’m a patient');
  await field(page, 'Full name').fill('Ana Pop');
  await expectAccessible(page);
  await click(page, 'Save');

  await expect(
    page.getByText('Your visits are in the Molaro app'),
  ).toBeVisible();
  await expectAccessible(page);
});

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
