import {
  codeSentTo,
  signIn as signInByCode,
  signUpPatient,
} from '../support/people';
import { freeStarts } from '../support/visits';
import { expectAccessible } from './support/accessibility';
import { click, field } from './support/controls';
import { expect, test } from './support/fixtures';

const email = 'ana@example.com';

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
    await page.getByRole('button', { name: 'I’m a dentist' }).click();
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
  await page.getByRole('button', { name: 'I’m a patient' }).click();
  await field(page, 'Full name').fill('Ana Pop');
  await expectAccessible(page);
  await click(page, 'Save');

  await expect(
    page.getByText('Your visits are in the Molaro app'),
  ).toBeVisible();
  await expectAccessible(page);
});
