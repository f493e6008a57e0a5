import { signUpDentist } from '../support/people';
import { reload, span, walkInVisit } from '../support/visits';
import { expectAccessible } from './support/accessibility';
import { drag, dragMouse, entry, pointAt } from './support/calendar';
import { dialogButton, focusedDialog } from './support/dialogs';
import { expect, test } from './support/fixtures';

let dentist;

test.beforeEach(async ({ world }) => {
  dentist = await signUpDentist(world);
});

test('a drag in London across the clock change keeps the clinic’s time', async ({
  page,
  signIn,
}) => {
  const visit = await walkInVisit(dentist, '2027-03-26 10:00');
  await signIn(dentist, 'calendar?date=2027-03-26&view=sevenDays');

  await drag(page, '2027-03-26 10:00', '2027-03-29 10:00');
  await dialogButton(page, 'Move').click();
  await expect(page.getByText('Appointment moved')).toBeVisible();
  await page.reload();

  expect((await reload(dentist, visit)).startAt).toBe(
    '2027-03-29T07:00:00.000Z',
  );
  await expect(entry(page, 'Vlad Oprea')).toContainText(
    'Mon, 29 March, 10:00 – 10:30',
  );
});

test('dragging the lower edge lengthens a visit', async ({ page, signIn }) => {
  const visit = await walkInVisit(dentist, '2027-01-27 10:00');
  await signIn(dentist, 'calendar');

  const newEnd = await pointAt(page, '2027-01-27 11:00');
  const { x, y, width, height } = await entry(page, 'Vlad Oprea').boundingBox();
  await dragMouse(page, [x + width / 2, y + height - 3], newEnd);
  await expect(page.getByRole('dialog')).toContainText('10:00 – 11:15');
  await expectAccessible(page);
  await dialogButton(page, 'Move').click();

  await expect(page.getByText('Appointment moved')).toBeVisible();
  expect(await reload(dentist, visit)).toMatchObject(
    span('2027-01-27 10:00', 75),
  );
});

test('a drop that isn’t confirmed changes nothing', async ({
  page,
  signIn,
}) => {
  const visit = await walkInVisit(dentist, '2027-01-27 10:00');
  await signIn(dentist, 'calendar');

  await drag(page, '2027-01-27 10:00', '2027-01-28 12:00');
  await dialogButton(page, 'Cancel').click();

  await expect(entry(page, 'Vlad Oprea')).toContainText('27 January, 10:00');
  expect(await reload(dentist, visit)).toEqual(visit);
});

test('a refused move springs back and says why', async ({ page, signIn }) => {
  await walkInVisit(dentist, '2027-01-27 10:00');
  await walkInVisit(dentist, '2027-01-28 12:00', { walkInName: 'Maria Lupu' });
  await signIn(dentist, 'calendar');

  await drag(page, '2027-01-27 10:00', '2027-01-28 12:00');
  await dialogButton(page, 'Move').click();

  await expect(
    page.getByText('Not moved. Slot no longer available'),
  ).toBeVisible();
  await expect(entry(page, 'Vlad Oprea')).toContainText('27 January, 10:00');
});

test('a drop is refused when the visit has changed since', async ({
  page,
  signIn,
}) => {
  const visit = await walkInVisit(dentist, '2027-01-27 10:00');
  await signIn(dentist, 'calendar');

  await drag(page, '2027-01-27 10:00', '2027-01-28 12:00');
  await expect(page.getByRole('dialog')).toBeVisible();
  await dentist.patch(`/appointments/${visit.id}`, span('2027-01-29 09:00'));
  await dialogButton(page, 'Move').click();

  await expect(page.getByText('was just changed elsewhere')).toBeVisible();
  await expect(entry(page, 'Vlad Oprea')).toContainText('29 January, 09:00');
});

test('a visit can be moved by keyboard alone', async ({ page, signIn }) => {
  const visit = await walkInVisit(dentist, '2027-01-27 10:00');
  await signIn(dentist, 'calendar');

  await entry(page, 'Vlad Oprea').press('Enter');
  await dialogButton(page, 'Change time').press('Enter');
  await focusedDialog(page)
    .getByLabel('Date', { exact: true })
    .fill('2027-02-10');
  await page.getByLabel('Time', { exact: true }).fill('9.30');
  await expectAccessible(page);
  await page.keyboard.press('Enter');

  await expect(page.getByText('Appointment moved')).toBeVisible();
  expect(await reload(dentist, visit)).toMatchObject(span('2027-02-10 09:30'));
});
