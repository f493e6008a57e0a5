import { signUpDentist, signUpPatient } from '../support/people';
import { requestVisit, walkInVisit } from '../support/visits';
import { expectAccessible } from './support/accessibility';
import { click } from './support/controls';
import {
  dialogButton,
  focusedDialog,
  questionOnClosing,
} from './support/dialogs';
import { expect, test } from './support/fixtures';

let dentist;

test.beforeEach(async ({ world }) => {
  dentist = await signUpDentist(world);
});

test('closing a half-filled form asks first', async ({ page, signIn }) => {
  await signIn(dentist, 'calendar');
  await page.getByRole('button', { name: 'New appointment' }).click();
  await focusedDialog(page).getByLabel('Reason').fill('Toothache');

  await page.keyboard.press('Escape');
  await expect(focusedDialog(page)).toContainText('Discard your changes?');
  await expectAccessible(page);
  await dialogButton(page, 'Keep editing').click();

  await expect(page.getByLabel('Reason')).toHaveValue('Toothache');
  await expect(page.getByLabel('Reason')).toBeFocused();
});

test('the browser’s Back button asks before it leaves a half-filled form', async ({
  page,
  signIn,
}) => {
  const { patient } = await walkInVisit(dentist, '2027-02-01 10:00');
  await signIn(dentist, `patients/${patient.id}`);
  await page.getByRole('link', { name: 'New appointment' }).click();
  await focusedDialog(page).getByLabel('Reason').fill('Toothache');
  // The router hears of the guard a render later, which no person could outrun.
  await page.evaluate(() =>
    scheduler.postTask(() => {}, { priority: 'background' }),
  );

  await page.goBack();
  await dialogButton(page, 'Keep editing').click();

  await expect(page.getByLabel('Reason')).toHaveValue('Toothache');
});

test('closing a decline with a typed note asks first', async ({
  page,
  world,
  signIn,
}) => {
  await requestVisit(await signUpPatient(world), dentist, '2027-01-26 10:00');
  await signIn(dentist, 'calendar');
  await click(page, 'Decline');
  await focusedDialog(page).getByRole('textbox').fill('I am at a course');

  await page.keyboard.press('Escape');
  await dialogButton(page, 'Discard').click();

  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('leaving an unsaved note asks first', async ({ page, signIn }) => {
  const visit = await walkInVisit(dentist, '2027-01-27 10:00');
  await signIn(dentist, `calendar?appointment=${visit.id}`);
  await focusedDialog(page)
    .getByLabel('Private note')
    .fill('Allergic to latex');

  await page.getByRole('link', { name: 'Patient history' }).click();
  await dialogButton(page, 'Keep editing').click();

  await expect(page.getByLabel('Private note')).toHaveValue(
    'Allergic to latex',
  );
});

test('closing the tab over an unsaved note asks first', async ({
  page,
  signIn,
}) => {
  const visit = await walkInVisit(dentist, '2027-01-27 10:00');
  await signIn(dentist, `calendar?appointment=${visit.id}`);

  await focusedDialog(page)
    .getByLabel('Private note')
    .fill('Allergic to latex');

  expect(await questionOnClosing(page)).toBe('beforeunload');
});
