import { ok } from '../support/http';
import { signUpDentist, signUpPatient } from '../support/people';
import { at } from '../support/times';
import { confirmedVisit, setStatus, walkInVisit } from '../support/visits';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';

let dentist;

test.beforeEach(async ({ world }) => {
  dentist = await signUpDentist(world);
});

const heading = page => page.getByRole('heading', { level: 1 });
const link = (page, name) => page.getByRole('link', { name, exact: true });

test.describe('a patient with a history', () => {
  let patient;

  test.beforeEach(async ({ page, world, signIn, setTime }) => {
    patient = await signUpPatient(world);
    const filling = await confirmedVisit(patient, dentist, '2027-01-25 10:00', {
      reason: 'Filling came out',
    });
    const calledOff = await confirmedVisit(
      patient,
      dentist,
      '2027-02-01 10:00',
    );
    await confirmedVisit(patient, dentist, '2027-02-08 10:00');
    await setTime(at('2027-01-25 12:00'));
    await setStatus(dentist, filling, 'completed', {
      dentistNote: 'Composite on 36',
    });
    await setStatus(patient, calledOff, 'cancelled');
    await signIn(dentist, `patients/${patient.id}`);
    await expect(page.getByRole('article')).toHaveCount(3);
  });

  test('has every appointment listed, newest first, with its notes', async ({
    page,
  }) => {
    await expect(page.getByRole('article')).toHaveText([
      /8 February.*10:00 – 10:30.*Confirmed/,
      /1 February.*Cancelled by the patient/,
      /25 January.*Completed.*Filling came out.*Composite on 36/,
    ]);
  });

  test('has the appointments counted by status', async ({ page }) => {
    await expect(
      page.getByRole('region', { name: 'By status' }).getByRole('listitem'),
    ).toContainText(['Confirmed 1', 'Cancelled 1', 'Completed 1', 'No-show 0']);
  });

  test('can be called', async ({ page }) => {
    await expect(link(page, '+40 721 234 567')).toHaveAttribute(
      'href',
      'tel:+40721234567',
    );
  });

  test('can be booked again', async ({ page }) => {
    await link(page, 'New appointment').click();

    await expect(page.getByRole('dialog')).toContainText('Andrei Toma');
  });

  test('can be written to', async ({ page }) => {
    await link(page, 'Message').click();

    await expect(page).toHaveURL(/\/messages\/.+/);
    await expect(page.getByRole('main')).toContainText('Andrei Toma');
  });

  test('loses the name but not the dentist’s notes on deleting the account', async ({
    page,
  }) => {
    await ok(patient.delete('/me'));

    await expect(heading(page)).toHaveText('Deleted user');
    await expect(page.getByText('Composite on 36')).toBeVisible();
  });

  test('has an accessible page', async ({ page }) => {
    await expectAccessible(page);
  });
});

test('a walk-in can be booked but not written to', async ({ page, signIn }) => {
  const { patient } = await walkInVisit(dentist, '2027-02-01 10:00');

  await signIn(dentist, `patients/${patient.id}`);

  await expect(link(page, 'New appointment')).toBeVisible();
  await expect(link(page, 'Message')).toBeHidden();
});

test('a patient who has yet to come has 0 visits', async ({ page, signIn }) => {
  const { patient } = await walkInVisit(dentist, '2027-02-01 10:00');

  await signIn(dentist, `patients/${patient.id}`);

  await expect(page.getByRole('region', { name: 'Details' })).toContainText(
    /Visits\s*0/,
  );
});

test('another dentist’s patient is not found', async ({
  page,
  world,
  signIn,
}) => {
  const { patient } = await walkInVisit(
    await signUpDentist(world),
    '2027-02-01 10:00',
  );

  await signIn(dentist, `patients/${patient.id}`);

  await expect(page.getByText('This isn’t one of your patients')).toBeVisible();
});

const awkwardTexts = {
  markup: '<img src=x onerror=alert(1)> <b>&amp;</b>',
  SQL: "Robert'); DROP TABLE appointments; -- 100%_",
  'a translation placeholder': '{{name}} $t(common.appName) $&',
};

for (const [kind, text] of Object.entries(awkwardTexts)) {
  test(`${kind} in names, reasons and notes comes back as the same text`, async ({
    page,
    world,
    signIn,
  }) => {
    const parent = await signUpPatient(world, { fullName: text });
    const child = await ok(
      parent.post('/family-members', { fullName: `Little ${text}` }),
    );
    const visit = await confirmedVisit(parent, dentist, '2027-02-01 10:00', {
      familyMemberId: child.id,
      reason: text,
    });
    await setStatus(dentist, visit, 'cancelled', {
      cancelReason: text,
      dentistNote: text,
    });
    await signIn(dentist, 'patients');

    await page.getByRole('searchbox').fill(text);
    await link(page, `Little ${text}`).click();

    await expect(heading(page)).toHaveText(`Little ${text}`);
    for (const label of [
      'Family of',
      'Reason:',
      'Cancelled by you:',
      'Private note:',
    ]) {
      await expect(
        page.getByText(`${label} ${text}`, { exact: true }),
      ).toBeVisible();
    }
  });
}
