import { ok } from '../support/http';
import { expectAccessible } from './support/accessibility';
import { click } from './support/controls';
import { confirmDialog, focusedDialog } from './support/dialogs';
import { expect } from './support/fixtures';
import { profileOf, save, test } from './support/settings';

test('a day with a break is copied to the other working days', async ({
  page,
  dentist,
  openSection,
}) => {
  await openSection('hours');
  await page.getByLabel('Monday, until').fill('12:00');
  await click(page, 'Add hours: Monday');
  await click(page, 'Copy Monday to other days');
  await confirmDialog(page, 'Copy');
  await save(page);

  expect((await profileOf(dentist)).workingHours).toEqual(
    [1, 2, 3, 4, 5].flatMap(weekday => [
      { weekday, start: '09:00', end: '12:00' },
      { weekday, start: '13:00', end: '15:00' },
    ]),
  );
});

test('overlapping hours are marked until they are mended', async ({
  page,
  openSection,
}) => {
  await openSection('hours');
  await click(page, 'Add hours: Monday');
  await page.getByLabel('Monday, from').last().fill('16:00');
  await click(page, 'Save');
  await expect(page.getByText('These hours overlap')).toBeVisible();

  await page.getByLabel('Monday, until').first().fill('15:00');
  await expect(page.getByText('These hours overlap')).toBeHidden();
});

test('a visit type is added', async ({ page, openSection }) => {
  await openSection('visit-types');
  await click(page, 'Add a visit type');
  await focusedDialog(page).getByLabel('Name').fill('Crown');
  await page.getByLabel('Length (minutes)').fill('90');
  await confirmDialog(page, 'Save');

  await expect(page.getByRole('main')).toContainText(/Crown\s*1 h 30 min/);
  await expectAccessible(page);
});

test('a visit type’s price can be typed with a thousands point', async ({
  page,
  dentist,
  openSection,
}) => {
  await ok(dentist.post('/visit-types', { name: 'Crown', minutes: 90 }));
  await openSection('visit-types');
  await click(page, 'Edit Crown');
  await focusedDialog(page).getByLabel('Price in lei').fill('1.200');
  await click(page, 'Save');

  await expect(page.getByText('1200 lei')).toBeVisible();
});

test('a visit type is removed', async ({ page, dentist, openSection }) => {
  await ok(dentist.post('/visit-types', { name: 'Crown', minutes: 90 }));
  await openSection('visit-types');
  await click(page, 'Remove Crown');
  await confirmDialog(page, 'Remove');

  await expect(page.getByText('No visit types yet')).toBeVisible();
});

test('practice options are saved as they are switched', async ({
  page,
  dentist,
  openSection,
}) => {
  await openSection('options');
  await page.getByRole('switch', { name: 'Offer earlier times' }).click();
  await click(page, '6 months');

  await expect
    .poll(() => profileOf(dentist))
    .toMatchObject({ offersEarlierTimes: true, recallMonths: 6 });
  await expectAccessible(page);
});
