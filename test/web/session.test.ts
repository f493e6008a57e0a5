import { ok } from '../support/http';
import {
  signIn as createAccount,
  signUpDentist,
  signUpPatient,
} from '../support/people';
import { walkInVisit } from '../support/visits';
import { expect, test } from './support/fixtures';
import { PAGE_WITHOUT_APP, saveToken } from './support/saveToken';

test('a visitor who signs in from another tab reaches the page they asked for', async ({
  page,
  context,
  world,
}) => {
  const dentist = await signUpDentist(world);
  await page.goto('patients?q=toma');
  await expect(page).toHaveURL('sign-in');

  await saveToken(await context.newPage(), dentist.token);

  await expect(page).toHaveURL('patients?q=toma');
});

test('an account without a role is led to set-up', async ({
  page,
  world,
  signIn,
}) => {
  await signIn(await createAccount(world), 'patients');

  await expect(page).toHaveURL('setup');
});

test('a patient is led to their one page', async ({ page, world, signIn }) => {
  await signIn(await signUpPatient(world), 'patients');

  await expect(page).toHaveURL('account');
});

test('a signed-in dentist is led from sign-in to the calendar', async ({
  page,
  world,
  signIn,
}) => {
  await signIn(await signUpDentist(world), 'sign-in');

  await expect(page).toHaveURL('calendar');
});

test('a sign-in that the server has ended leads back to sign-in', async ({
  page,
  world,
  signIn,
}) => {
  const dentist = await signUpDentist(world);
  await signIn(dentist, 'patients');
  await expect(page.getByText('No patients yet')).toBeVisible();

  await ok(dentist.post('/auth/logout'));

  await expect(page).toHaveURL('sign-in');
});

test('signing out in another tab signs this one out, even offline', async ({
  page,
  context,
  world,
  network,
  signIn,
}) => {
  await signIn(await signUpDentist(world), 'patients');
  await expect(page.getByText('No patients yet')).toBeVisible();
  const otherTab = await context.newPage();
  await otherTab.goto(PAGE_WITHOUT_APP);
  network.cut();

  await otherTab.evaluate(() => localStorage.removeItem('token'));

  await expect(page.getByRole('textbox', { name: 'Email' })).toBeVisible();
});

test('the browser keeps only the token and the language', async ({
  page,
  world,
  signIn,
}) => {
  const dentist = await signUpDentist(world);
  await walkInVisit(dentist, '2027-02-01 10:00', { walkInName: 'Vlad Oprea' });
  await signIn(dentist, 'patients');
  await expect(page.getByText('Vlad Oprea')).toBeVisible();

  const savedKeys = await page.evaluate(() => Object.keys(localStorage).sort());

  expect(savedKeys).toEqual(['persist:preferences', 'token']);
});
