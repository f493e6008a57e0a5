import { DEFAULT_PAGE_SIZE } from '@molaro/core/limits';
import { ok } from '../support/http';
import { signUpDentist, signUpPatient } from '../support/people';
import { at } from '../support/times';
import { confirmedVisit, setStatus, walkInVisit } from '../support/visits';
import { consecutiveDates } from '@molaro/core/clinicTime';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';

const names = page => page.getByRole('table').getByRole('link');
const searchField = page => page.getByRole('searchbox');

test('a new dentist has no patients yet', async ({ page, world, signIn }) => {
  await signIn(await signUpDentist(world), 'patients');

  await expect(page.getByText('No patients yet')).toBeVisible();
});

test('a long list loads a page at a time', async ({ page, world, signIn }) => {
  const dentist = await signUpDentist(world);
  for (const date of consecutiveDates('2027-02-01', DEFAULT_PAGE_SIZE + 1)) {
    await walkInVisit(dentist, `${date} 10:00`, {
      walkInName: `Patient of ${date}`,
    });
  }
  await signIn(dentist, 'patients');
  await expect(names(page)).toHaveCount(DEFAULT_PAGE_SIZE);

  await page.getByRole('button', { name: 'Show more' }).click();

  await expect(names(page)).toHaveCount(DEFAULT_PAGE_SIZE + 1);
});

test('with recall on, the list narrows to those due for a check-up', async ({
  page,
  world,
  signIn,
  setTime,
}) => {
  const dentist = await signUpDentist(world, { recallMonths: 1 });
  const visit = await confirmedVisit(
    await signUpPatient(world),
    dentist,
    '2027-01-25 10:00',
  );
  await setTime(at('2027-03-01 08:00'));
  await setStatus(dentist, visit, 'completed');
  await walkInVisit(dentist, '2027-03-02 10:00');
  await signIn(dentist, 'patients');

  await page.getByRole('radiogroup').getByText('Due for a check-up').click();

  await expect(names(page)).toHaveText(['Andrei Toma']);
});

test.describe('with a patient, his daughter and a walk-in', () => {
  test.beforeEach(async ({ page, world, signIn }) => {
    const dentist = await signUpDentist(world);
    const father = await signUpPatient(world, { fullName: 'Ștefan Bălan' });
    const daughter = await ok(
      father.post('/family-members', { fullName: 'Ilinca Bălan' }),
    );
    await confirmedVisit(father, dentist, '2027-02-01 10:00');
    await confirmedVisit(father, dentist, '2027-02-01 10:30', {
      familyMemberId: daughter.id,
    });
    await walkInVisit(dentist, '2027-02-01 11:00', {
      walkInName: 'Vlad Oprea',
      walkInPhone: '+40744555666',
    });
    await signIn(dentist, 'patients');
    await expect(names(page)).toHaveCount(3);
  });

  test('each is listed with their next visit in clinic time', async ({
    page,
  }) => {
    await expect(page.getByRole('row')).toContainText([
      /Ilinca Bălan.*Family of Ștefan Bălan.*1 Feb, 10:30/,
      /Ștefan Bălan.*1 Feb, 10:00/,
      /Vlad Oprea.*Walk-in.*1 Feb, 11:00/,
    ]);
  });

  test('a name is found without its diacritics', async ({ page }) => {
    await searchField(page).fill('balan');

    await expect(names(page)).toHaveText(['Ilinca Bălan', 'Ștefan Bălan']);
  });

  test('a phone is found as people dial it', async ({ page }) => {
    await searchField(page).fill('0744 555');

    await expect(names(page)).toHaveText(['Vlad Oprea']);
  });

  test('a search survives a reload', async ({ page }) => {
    await searchField(page).fill('vlad');
    await expect(page).toHaveURL(/q=vlad/);

    await page.reload();

    await expect(searchField(page)).toHaveValue('vlad');
    await expect(names(page)).toHaveText(['Vlad Oprea']);
  });

  test('a search is still there on coming back from a patient', async ({
    page,
  }) => {
    await searchField(page).fill('vlad');
    await expect(names(page)).toHaveCount(1);
    await page.getByRole('link', { name: 'Vlad Oprea' }).click();

    await page.getByRole('link', { name: 'Back to patients' }).click();

    await expect(searchField(page)).toHaveValue('vlad');
  });

  test('a search without results leads back to everyone', async ({ page }) => {
    await searchField(page).fill('nobody');

    await page.getByRole('button', { name: 'Show all patients' }).click();

    await expect(searchField(page)).toBeEmpty();
    await expect(names(page)).toHaveCount(3);
  });

  test('a patient is found and opened by keyboard', async ({ page }) => {
    await searchField(page).pressSequentially('vlad');
    await expect(names(page)).toHaveCount(1);

    await page.keyboard.press('Tab');
    await page.keyboard.press('Enter');

    await expect(page.getByRole('heading', { level: 1 })).toHaveText(
      'Vlad Oprea',
    );
  });

  test('there is no check-up filter while recall is off', async ({ page }) => {
    await expect(page.getByText('Due for a check-up')).toBeHidden();
  });

  test('the list is accessible', async ({ page }) => {
    await expectAccessible(page);
  });
});
