import { ok } from '../support/http';
import { signUpDentist, visitorOf } from '../support/people';
import { at } from '../support/times';
import { expectAccessible } from './support/accessibility';
import { focusedDialog } from './support/dialogs';
import { expect, test as base } from './support/fixtures';

const PIN = { lat: 46.7771, lon: 23.5872 };

const test = base.extend({
  dentist: async ({ world }, use) => use(await signUpDentist(world, PIN)),
  openSection: ({ dentist, signIn }, use) =>
    use(section => signIn(dentist, `settings/${section}`)),
});

const click = (scope, name) =>
  scope.getByRole('button', { name, exact: true }).click();
const profileOf = async dentist => (await ok(dentist.get('/me'))).dentist;

async function save(page) {
  await expectAccessible(page);
  await click(page, 'Save');
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
}

async function confirmDialog(page, name) {
  const dialog = page.getByRole('dialog');
  await expect(dialog).toBeVisible();
  await expectAccessible(page);
  await click(dialog, name);
  await expect(dialog).toBeHidden();
}

test('a new clinic name leaves the pin and the hours as they were', async ({
  page,
  dentist,
  openSection,
}) => {
  await openSection('profile');
  await page.getByLabel('Clinic name').fill('Zâmbet Nou');
  await save(page);

  expect(await profileOf(dentist)).toEqual({
    ...dentist.user.dentist,
    clinicName: 'Zâmbet Nou',
  });
});

test('an address that matches no place is refused at its field', async ({
  page,
  openSection,
}) => {
  await openSection('address');
  const address = page.getByRole('textbox', { name: 'Address' });
  await address.fill('Strada Paris 5');
  await click(page, 'Save');

  await expect(address).toHaveAccessibleDescription(/Add the town or commune/);
});

test('an address in another town takes the pin with it', async ({
  page,
  dentist,
  openSection,
}) => {
  await openSection('address');
  await page
    .getByRole('textbox', { name: 'Address' })
    .fill('Str. Lungă 1, Brașov');
  await save(page);

  expect((await profileOf(dentist)).lon).toBeCloseTo(25.6, 1);
});

test('coordinates can be typed with a decimal comma', async ({
  page,
  dentist,
  openSection,
}) => {
  await openSection('address');
  await page.getByLabel('Latitude').fill('46,75');
  await page.getByLabel('Longitude').fill('23,55');
  await save(page);

  expect(await profileOf(dentist)).toMatchObject({ lat: 46.75, lon: 23.55 });
});

test('the pin moves to the browser’s position', async ({
  page,
  context,
  openSection,
}) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 46.75123, longitude: 23.55123 });
  await openSection('address');
  await click(page, 'Use my current location');

  await expect(page.getByLabel('Latitude')).toHaveValue('46.75123');
  await expect(page.getByLabel('Longitude')).toHaveValue('23.55123');
});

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

test('a visit type is added, edited and removed', async ({
  page,
  openSection,
}) => {
  await openSection('visit-types');
  await click(page, 'Add a visit type');
  await focusedDialog(page).getByLabel('Name').fill('Crown');
  await page.getByLabel('Length (minutes)').fill('90');
  await confirmDialog(page, 'Save');

  await click(page, 'Edit Crown');
  await focusedDialog(page).getByLabel('Price in lei').fill('1.200');
  await confirmDialog(page, 'Save');
  await expect(page.getByText('1200 lei')).toBeVisible();
  await expectAccessible(page);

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

test('changing the password takes the current one', async ({
  page,
  world,
  dentist,
  openSection,
  setTime,
}) => {
  await ok(dentist.put('/me/password', { password: 'the old password' }));
  await setTime(at('2027-01-25 09:00'));
  await openSection('password');
  await page.getByLabel('New password').fill('the new password');
  await click(page, 'Save');
  await expect(page.getByText('The current password is wrong.')).toBeVisible();

  await page.getByLabel('Current password').fill('the old password');
  await save(page);
  const login = await visitorOf(world).post('/auth/login', {
    email: dentist.email,
    password: 'the new password',
  });
  expect(login.status).toBe(200);
});

test('a chosen language applies to the page and to the account', async ({
  page,
  dentist,
  openSection,
}) => {
  await openSection('profile');
  await page.getByText('Română').click();

  await expect(page.getByRole('heading', { name: 'Setări' })).toBeVisible();
  await expect
    .poll(() => ok(dentist.get('/me')))
    .toMatchObject({ language: 'ro' });
});

test('unsaved changes are not left without a question', async ({
  page,
  openSection,
}) => {
  await openSection('profile');
  await page.getByLabel('Clinic name').fill('Zâmbet Nou');
  await page.getByRole('link', { name: 'Working hours' }).click();
  await confirmDialog(page, 'Keep editing');

  await expect(page.getByLabel('Clinic name')).toHaveValue('Zâmbet Nou');
});

test('signing out ends the sign-in on the server, even from a half-edited form', async ({
  page,
  dentist,
  openSection,
}) => {
  await openSection('profile');
  await page.getByLabel('Clinic name').fill('Zâmbet Nou');
  await click(page, 'Sign out');
  await confirmDialog(page, 'Sign out');

  await expect(page).toHaveURL(/sign-in/);
  await expect.poll(async () => (await dentist.get('/me')).status).toBe(401);
});
