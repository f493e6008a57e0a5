import { click } from './support/controls';
import { confirmDialog } from './support/dialogs';
import { expect } from './support/fixtures';
import { profileOf, save, test } from './support/settings';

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
