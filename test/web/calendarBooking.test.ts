import { ok } from '../support/http';
import { signUpDentist, signUpPatient } from '../support/people';
import {
  confirmedVisit,
  freeStarts,
  setStatus,
  span,
  walkInVisit,
} from '../support/visits';
import { expectAccessible } from './support/accessibility';
import { drag, entry, pointAt } from './support/calendar';
import { dialogButton, focusedDialog } from './support/dialogs';
import { expect, test } from './support/fixtures';

let dentist;

test.beforeEach(async ({ world }) => {
  dentist = await signUpDentist(world, { offersEarlierTimes: true });
});

const patientField = page =>
  focusedDialog(page).getByRole('combobox', { name: 'Patient' });

test('a click on an empty time books a new walk-in there', async ({
  page,
  signIn,
}) => {
  await signIn(dentist, 'calendar');

  await page.mouse.click(...(await pointAt(page, '2027-01-27 11:15')));
  await patientField(page).fill('Maria Lupu');
  await page.getByLabel('phone').fill('0733 111 222');
  await expectAccessible(page);
  await dialogButton(page, 'Book appointment').click();

  await expect(entry(page, 'Maria Lupu')).toContainText('11:00 · Confirmed');
  expect((await ok(dentist.get('/appointments'))).items).toMatchObject([
    { walkInPhone: '+40733111222', ...span('2027-01-27 11:00') },
  ]);
});

test('a returning walk-in is found by phone and stays one person', async ({
  page,
  signIn,
}) => {
  await walkInVisit(dentist, '2027-02-01 10:00', { walkInPhone: '0733111222' });
  await signIn(dentist, 'calendar');

  await page.getByRole('button', { name: 'New appointment' }).click();
  await patientField(page).fill('111222');
  await page.getByRole('option', { name: 'Vlad Oprea' }).click();
  await page.getByRole('dialog').getByText('14:30').click();
  await dialogButton(page, 'Book appointment').click();

  await expect(entry(page, 'Vlad Oprea')).toContainText('14:30');
  expect((await ok(dentist.get('/patients'))).items).toHaveLength(1);
});

test('a visit type fills in the duration', async ({ page, signIn }) => {
  await ok(dentist.post('/visit-types', { name: 'Root canal', minutes: 90 }));
  const { patient } = await walkInVisit(dentist, '2027-02-01 10:00');
  await signIn(dentist, `calendar?newFor=${patient.id}`);

  await page.getByLabel('Visit type').selectOption('Root canal');
  await focusedDialog(page).getByLabel('Time', { exact: true }).fill('10:00');
  await dialogButton(page, 'Book appointment').click();

  await expect(entry(page, 'Vlad Oprea')).toContainText(
    '10:00 – 11:30, Confirmed, Root canal',
  );
});

test('booking over a held time withdraws its offer', async ({
  page,
  world,
  signIn,
}) => {
  const patient = await signUpPatient(world);
  const early = await walkInVisit(dentist, '2027-01-27 10:00');
  const late = await confirmedVisit(patient, dentist, '2027-02-10 10:00');
  await ok(patient.patch(`/appointments/${late.id}`, { wantsEarlier: true }));
  await setStatus(dentist, early, 'cancelled');
  await signIn(dentist, 'calendar');

  await entry(page, 'Held until 08:30').click();
  await expect(page.getByRole('dialog')).toContainText(
    'on offer to Andrei Toma',
  );
  await patientField(page).fill('Maria Lupu');
  await dialogButton(page, 'Book appointment').click();

  await expect(entry(page, 'Maria Lupu')).toBeVisible();
  await expect(entry(page, 'Held')).toBeHidden();
});

test('a range selected on the grid can be blocked', async ({
  page,
  signIn,
}) => {
  await signIn(dentist, 'calendar');

  await drag(page, '2027-01-27 12:00', '2027-01-27 13:15');
  await dialogButton(page, 'Block this time instead').click();
  await focusedDialog(page).getByLabel('Note').fill('Supplier visit');
  await dialogButton(page, 'Block time').click();

  await expect(entry(page, 'Blocked')).toContainText(
    '12:00 – 13:30, Supplier visit',
  );
});

test('a block of two weeks lists the appointments in its way', async ({
  page,
  signIn,
}) => {
  await walkInVisit(dentist, '2027-02-07 16:00');
  await signIn(dentist, 'calendar');

  await page.getByRole('button', { name: 'Block time' }).click();
  await page.getByLabel('Whole days').check();
  await page.getByLabel('End date').fill('2027-02-07');
  await dialogButton(page, 'Block time').click();

  await expect(page.getByRole('alert')).toContainText(
    'Vlad Oprea · Sun, 7 February, 16:00 – 16:30',
  );
  await expectAccessible(page);
});

test('more than ten appointments in a block’s way are shown on request', async ({
  page,
  signIn,
}) => {
  for (let hour = 10; hour <= 20; hour += 1) {
    await walkInVisit(dentist, `2027-01-25 ${hour}:00`);
  }
  await signIn(dentist);
  await page.getByRole('button', { name: 'Block time' }).click();
  await page.getByLabel('Whole days').check();
  await dialogButton(page, 'Block time').click();
  const listed = page.getByRole('dialog').getByRole('listitem');
  await expect(listed).toHaveCount(10);

  await dialogButton(page, 'Show more').click();

  await expect(listed).toHaveCount(11);
});

test('removing a block offers its time again', async ({ page, signIn }) => {
  const block = await ok(dentist.post('/blocks', span('2027-01-27 12:00')));
  await signIn(dentist, 'calendar');

  await entry(page, 'Blocked').click();
  await expectAccessible(page);
  await dialogButton(page, 'Remove').click();

  await expect(entry(page, 'Blocked')).toBeHidden();
  expect(await freeStarts(dentist, dentist, '2027-01-27')).toContain(
    block.startAt,
  );
});
