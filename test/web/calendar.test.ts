import { signUpDentist, signUpPatient } from '../support/people';
import {
  confirmedVisit,
  reload,
  setStatus,
  span,
  walkInVisit,
} from '../support/visits';
import { expectAccessible } from './support/accessibility';
import { entry } from './support/calendar';
import { dialogButton, focusedDialog } from './support/dialogs';
import { expect, test } from './support/fixtures';

let dentist;

test.beforeEach(async ({ world }) => {
  dentist = await signUpDentist(world);
});

test('the chosen view and date survive a reload', async ({ page, signIn }) => {
  await signIn(dentist, 'calendar');

  await page.getByRole('button', { name: 'Next week' }).click();
  await page.getByText('Wed 3').click();
  await expect(page).toHaveURL(/view=day/);
  await page.reload();

  await expect(page.getByRole('heading', { level: 1 })).toHaveText(
    'Wed, 3 February 2027',
  );
  await expect(page.getByRole('columnheader')).toHaveText([/Wed 3/]);
});

test('a link to an appointment opens it on its own week', async ({
  page,
  signIn,
}) => {
  const visit = await walkInVisit(dentist, '2027-03-10 10:00');

  await signIn(dentist, `calendar?appointment=${visit.id}`);

  await expect(page.getByRole('dialog')).toContainText('Vlad Oprea');
  await expect(page.getByRole('heading', { level: 1 })).toHaveText(
    '8 – 14 March 2027',
  );
  await expectAccessible(page);
});

test('an appointment that is slow to load shows an accessible dialog meanwhile', async ({
  page,
  signIn,
}) => {
  const visit = await walkInVisit(dentist, '2027-03-10 10:00');
  await page.route(`**/appointments/${visit.id}`, () => {});

  await signIn(dentist, `calendar?appointment=${visit.id}`);

  await expect(focusedDialog(page).getByLabel('Loading')).toBeVisible();
  await expectAccessible(page);
});

test('closing an appointment returns the focus to it', async ({
  page,
  signIn,
}) => {
  await walkInVisit(dentist, '2027-01-27 10:00');
  await signIn(dentist, 'calendar');

  await entry(page, 'Vlad Oprea').press('Enter');
  await focusedDialog(page).press('Escape');

  await expect(entry(page, 'Vlad Oprea')).toBeFocused();
});

test('a visit across midnight shows on both days', async ({ page, signIn }) => {
  await walkInVisit(dentist, '2027-01-27 23:30', span('2027-01-27 23:30', 60));

  await signIn(dentist, 'calendar');

  await expect(entry(page, 'Vlad Oprea')).toHaveCount(2);
});

test('cancelled visits are hidden until asked for', async ({
  page,
  signIn,
}) => {
  await setStatus(
    dentist,
    await walkInVisit(dentist, '2027-01-27 10:00'),
    'cancelled',
  );
  await walkInVisit(dentist, '2027-01-27 10:00', { walkInName: 'Maria Lupu' });
  await signIn(dentist, 'calendar');
  await expect(entry(page, 'Maria Lupu')).toBeVisible();
  await expect(entry(page, 'Vlad Oprea')).toBeHidden();

  await page.getByLabel('Show declined and cancelled').click();

  await expect(entry(page, 'Vlad Oprea')).toContainText('Cancelled');
});

test('the reason for cancelling reaches the patient', async ({
  page,
  world,
  signIn,
}) => {
  const patient = await signUpPatient(world);
  const visit = await confirmedVisit(patient, dentist, '2027-01-27 10:00');
  await signIn(dentist, 'calendar');

  await entry(page, 'Andrei Toma').click();
  await dialogButton(page, 'Cancel appointment').click();
  await focusedDialog(page)
    .getByLabel('Reason, for the patient')
    .fill('The chair is broken');
  await dialogButton(page, 'Yes, cancel').click();

  await expect(page.getByText('Cancelled by you')).toBeVisible();
  expect(await reload(patient, visit)).toMatchObject({
    status: 'cancelled',
    cancelReason: 'The chair is broken',
  });
});

test('a private note is kept', async ({ page, signIn }) => {
  const visit = await walkInVisit(dentist, '2027-01-27 10:00');
  await signIn(dentist, `calendar?appointment=${visit.id}`);

  await focusedDialog(page)
    .getByLabel('Private note')
    .fill('Allergic to latex');
  await dialogButton(page, 'Save note').click();
  await expect(page.getByText('Note saved')).toBeVisible();
  await page.reload();

  await expect(page.getByLabel('Private note')).toHaveValue(
    'Allergic to latex',
  );
});

test.describe('in a window 360 wide', () => {
  test.beforeEach(({ page }) =>
    page.setViewportSize({ width: 360, height: 740 }),
  );

  test('the calendar opens on one day', async ({ page, signIn }) => {
    await signIn(dentist, 'calendar');

    await expect(page.getByRole('columnheader')).toHaveText([/Mon 25/]);
  });

  test('a week shows a patient’s whole name', async ({ page, signIn }) => {
    await walkInVisit(dentist, '2027-01-25 10:00');

    await signIn(dentist, 'calendar?view=week');

    const name = entry(page, 'Vlad Oprea').getByText('Vlad Oprea', {
      exact: true,
    });
    const hiddenWidth = () =>
      name.evaluate(line => line.scrollWidth - line.clientWidth);
    await expect.poll(hiddenWidth).toBe(0);
  });
});
