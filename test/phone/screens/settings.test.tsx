import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';
import { ok } from '../../support/http';
import { signUpDentist, signUpPatient } from '../../support/people';
import { walkInVisit } from '../../support/visits';
import { startApp, world } from '../support/app';
import { press, see, type } from '../support/user';

async function openSettings(person) {
  const app = await startApp({ as: person });
  await press('Settings');
  return app;
}

function expectSaved(person, fields) {
  return waitFor(async () =>
    expect(await ok(person.get('/me'))).toMatchObject(fields),
  );
}

test('the SMS row asks for a missing phone, and takes a pasted foreign one', async () => {
  const patient = await signUpPatient(world, { phone: null });
  await openSettings(patient);
  await press(/Add a phone/);
  await type('Phone', '(+44) 7911-123456');
  await press('Save');

  await see('Always on');
  await expectSaved(patient, { phone: '+447911123456' });
});

test.each([
  ['Push notifications', 'pushEnabled'],
  ['Check-up reminders', 'recallEnabled'],
])('%s can be switched off', async (label, field) => {
  const patient = await signUpPatient(world);
  await openSettings(patient);
  fireEvent(await screen.findByLabelText(label), 'valueChange', false);

  await expectSaved(patient, { [field]: false });
});

test('a chosen language applies to the app and to the account', async () => {
  const patient = await signUpPatient(world);
  await openSettings(patient);
  await press(/Language/);
  fireEvent.press(screen.getByRole('radio', { name: 'Română' }));

  await see('Modifică profilul');
  await expectSaved(patient, { language: 'ro' });
});

test('a family member is added', async () => {
  await openSettings(await signUpPatient(world));
  await press('Family');
  await press('Add a family member');
  await type('Full name', 'Ilinca Toma');
  await type('Birth year (optional)', '2019');
  await press('Save');
  await see('Born in 2019');
});

test('a family member is removed', async () => {
  const patient = await signUpPatient(world);
  await ok(patient.post('/family-members', { fullName: 'Ilinca Toma' }));
  await openSettings(patient);
  await press('Family');

  await press('Remove Ilinca Toma');
  await press('Remove');

  await see('No family members yet');
});

test('a sheet closed by mistake keeps what was typed', async () => {
  await openSettings(await signUpPatient(world));
  await press('Family');
  await press('Add a family member');
  await type('Full name', 'Ilinca');

  await press('Close');
  await press('Keep editing');

  expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Ilinca');
});

test('signing out offline warns of a waiting message, then works', async () => {
  const patient = await signUpPatient(world);
  await signUpDentist(world);
  const app = await startApp({ as: patient });
  await press(/Dr. Ioana Mureșan/);
  await press('Message');
  await type('Write a message', 'Hello');
  await app.goOffline();
  await press('Send');
  await press('Back');
  await press('Back');

  await press('Settings');
  await press('Sign out');
  await see('1 message hasn’t been sent yet. Signing out deletes it.');
  await press('Sign out');

  await see('Browse dentists');
  expect(await app.device.keychain.read()).toBeNull();
});

test('a deleted account is signed out, here and on the server', async () => {
  const patient = await signUpPatient(world);
  await openSettings(patient);
  await press('Delete account');
  await press('Delete my account');
  await see(/can’t be undone. Your messages stay with your dentists/);
  await press('Delete');

  await see('Your account was deleted');
  await see('Browse dentists');
  expect((await patient.get('/me')).status).toBe(401);
});

describe('exporting', () => {
  const share = jest.spyOn(Share, 'share');
  beforeEach(() => {
    share.mockReset().mockResolvedValue({ action: 'sharedAction' });
  });

  async function exportAs(person) {
    await openSettings(person);
    await press('Privacy and my data');
    await press('Export my data');
  }

  test('the data goes to the share sheet', async () => {
    const patient = await signUpPatient(world);
    await exportAs(patient);

    await waitFor(() => expect(share).toHaveBeenCalled());
    const [{ message }] = share.mock.lastCall;
    expect(JSON.parse(message).user.email).toBe(patient.email);
  });

  test('data too large to share is left to the web', async () => {
    const dentist = await signUpDentist(world);
    for (let day = 10; day < 30; day += 1) {
      for (const time of ['09:00', '10:00']) {
        const { id } = await walkInVisit(dentist, `2027-03-${day} ${time}`);
        await ok(
          dentist.patch(`/appointments/${id}`, {
            dentistNote: 'x'.repeat(2000),
          }),
        );
      }
    }
    await exportAs(dentist);

    await see('Open Molaro on the web');
    expect(share).not.toHaveBeenCalled();
  });
});

describe('the clinic’s pin', () => {
  test('it moves to the phone’s position', async () => {
    const dentist = await signUpDentist(world);
    const { device } = await openSettings(dentist);
    device.location.moveTo({ lat: 46.7771, lon: 23.5872 });
    await press('Clinic address');
    await press('Use my current location');
    await screen.findByDisplayValue('46.77710');
    await press('Save');

    await expectSaved(dentist, { dentist: { lat: 46.7771, lon: 23.5872 } });
  });

  test('a refused location points to typed coordinates', async () => {
    const { device } = await openSettings(await signUpDentist(world));
    device.location.failWith('denied');
    await press('Clinic address');
    await press('Use my current location');

    await see(/Allow it, or type the coordinates/);
  });
});

test('a day’s hours are copied to the other working days', async () => {
  const monday = { weekday: 1, start: '08:00', end: '12:00' };
  const dentist = await signUpDentist(world, { workingHours: [monday] });
  await openSettings(dentist);
  await press('Working hours');
  await press('Copy Monday to other days');
  await press('Friday');
  await press('Copy');
  await press('Save');

  const workingHours = [1, 2, 3, 4].map(weekday => ({ ...monday, weekday }));
  await expectSaved(dentist, { dentist: { workingHours } });
});

test('a visit type is added with its length and price', async () => {
  await openSettings(await signUpDentist(world));
  await press('Visit types');
  await press('Add a visit type');
  await type('Name', 'Scaling');
  await type('Length (minutes)', '45');
  await type('Price in lei (optional)', '149,5');
  await press('Save');

  await see('45 min');
  await see('149.50 lei');
});

test('a check-up interval is saved as it is chosen', async () => {
  const dentist = await signUpDentist(world);
  await openSettings(dentist);
  await press('Practice options');
  await press('6 months');

  await expectSaved(dentist, { dentist: { recallMonths: 6 } });
});
