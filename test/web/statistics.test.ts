import { signUpDentist } from '../support/people';
import { at } from '../support/times';
import { setStatus, walkInVisit } from '../support/visits';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';

let dentist;

test.beforeEach(async ({ world }) => {
  dentist = await signUpDentist(world);
});

const figure = (page, name) =>
  page.getByRole('group', { name, exact: true }).getByRole('paragraph').nth(1);
const dateField = (page, name) => page.getByLabel(name, { exact: true });

test.describe('acceptance checks', () => {
  test('Web statistics', async ({ page, signIn, setTime }) => {
    const attended = await Promise.all(
      ['09:00', '10:00', '11:00', '12:00'].map(time =>
        walkInVisit(dentist, `2027-01-25 ${time}`),
      ),
    );
    const missed = await walkInVisit(dentist, '2027-01-25 13:00');
    const calledOff = await walkInVisit(dentist, '2027-01-25 14:00');
    await setStatus(dentist, calledOff, 'cancelled');
    await setTime(at('2027-01-25 18:00'));
    await Promise.all(
      attended.map(visit => setStatus(dentist, visit, 'completed')),
    );
    await setStatus(dentist, missed, 'no_show');
    await signIn(dentist);

    await page.getByRole('link', { name: 'Statistics' }).click();

    await expect(
      page.getByRole('region', { name: 'By status' }).getByRole('listitem'),
    ).toHaveText([
      'Requested 0',
      'Confirmed 0',
      'Declined 0',
      'Cancelled 1',
      'Completed 4',
      'No-show 1',
    ]);
    await expect(figure(page, 'No-shows')).toHaveText('1');
    await expect(figure(page, 'Cancellation rate')).toHaveText('16.7%');
  });
});

test('the range starts as 30 days either side of the clinic’s date', async ({
  page,
  signIn,
  setTime,
}) => {
  // It is still the 25th in the browser's zone.
  await setTime(at('2027-01-26 00:30'));

  await signIn(dentist, 'statistics');

  await expect(dateField(page, 'From')).toHaveValue('2026-12-27');
  await expect(dateField(page, 'To')).toHaveValue('2027-02-25');
});

test('a period without appointments has a dash for its rate', async ({
  page,
  signIn,
}) => {
  await signIn(dentist, 'statistics');

  await expect(page.getByText('No appointments in this period')).toBeVisible();
  await expect(figure(page, 'Cancellation rate')).toHaveText('–');
});

test('a preset narrows the figures and survives a reload', async ({
  page,
  signIn,
}) => {
  await walkInVisit(dentist, '2027-01-31 10:00');
  await walkInVisit(dentist, '2027-02-01 10:00');
  await signIn(dentist, 'statistics');

  await page.getByRole('button', { name: 'This month' }).click();
  await expect(page).toHaveURL(/to=2027-01-31/);
  await page.reload();

  await expect(page.getByRole('button', { pressed: true })).toHaveText(
    'This month',
  );
  await expect(figure(page, 'Appointments')).toHaveText('1');
});

test('a typed date changes the figures', async ({ page, signIn }) => {
  await walkInVisit(dentist, '2027-04-01 10:00');
  await signIn(dentist, 'statistics');

  await dateField(page, 'To').fill('2027-04-01');

  await expect(figure(page, 'Appointments')).toHaveText('1');
});

test('an end before the start is refused beside its field', async ({
  page,
  signIn,
}) => {
  await signIn(dentist, 'statistics');

  await dateField(page, 'To').fill('2026-01-01');

  await expect(dateField(page, 'To')).toHaveAccessibleDescription(
    'The end must come after the start.',
  );
});

test('an impossible date in the address gives the default range', async ({
  page,
  signIn,
}) => {
  await signIn(dentist, 'statistics?from=2027-02-30&to=2027-03-31');

  await expect(page.getByRole('button', { pressed: true })).toHaveText(
    'Last and next 30 days',
  );
});

test('the figures follow a new appointment', async ({ page, signIn }) => {
  await signIn(dentist, 'statistics');
  await expect(figure(page, 'Appointments')).toHaveText('0');

  await walkInVisit(dentist, '2027-02-01 10:00');

  await expect(figure(page, 'Appointments')).toHaveText('1');
});

test.describe('the weeks', () => {
  test.beforeEach(async ({ signIn }) => {
    await walkInVisit(dentist, '2027-01-27 10:00');
    await walkInVisit(dentist, '2027-02-08 10:00');
    await walkInVisit(dentist, '2027-02-09 10:00');
    await signIn(dentist, 'statistics?from=2027-01-27&to=2027-02-10');
  });

  const chart = page =>
    page.getByRole('application', { name: 'Appointments per week' });

  test('can be read from the chart with the arrow keys', async ({ page }) => {
    await chart(page).press('ArrowRight');
    await chart(page).press('ArrowRight');

    const week = page
      .getByRole('status')
      .filter({ hasText: '8 – 10 February 2027' });
    await expect(week).toContainText('Confirmed 2');
  });

  test('are also a table, empty ones included', async ({ page }) => {
    await page.getByText('Table', { exact: true }).click();

    await expect(page.getByRole('rowheader')).toHaveText([
      '27 – 31 January 2027',
      '1 – 7 February 2027',
      '8 – 10 February 2027',
    ]);
    await expect(page.locator('td:last-child')).toHaveText(['1', '0', '2']);
  });

  test('are accessible as a chart and as a table', async ({ page }) => {
    await expect(chart(page)).toBeVisible();
    await expectAccessible(page);

    await page.getByText('Table', { exact: true }).click();
    await expect(page.getByRole('table')).toBeVisible();
    await expectAccessible(page);
  });
});
