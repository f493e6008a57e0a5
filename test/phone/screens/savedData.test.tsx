import { screen, waitFor } from '@testing-library/react-native';
import { ok } from '../../support/http';
import { signUpDentist, signUpPatient } from '../../support/people';
import { confirmedVisit, requestVisit } from '../../support/visits';
import { world } from '../support/app';
import { openAppointments } from '../support/bookingSteps';
import { gone, press, see } from '../support/user';

let dentist, patient;

beforeEach(async () => {
  [dentist, patient] = await Promise.all([
    signUpDentist(world),
    signUpPatient(world),
  ]);
});

describe('what the phone keeps', () => {
  let app;
  const savedText = () => [...app.device.storage.entries.values()].join();

  beforeEach(async () => {
    await confirmedVisit(patient, dentist, '2027-02-01 10:00', {
      reason: 'Toothache',
    });
    app = await openAppointments(patient);
    await waitFor(() => expect(savedText()).toContain('Toothache'));
  });

  test('appointments can be read, but not cancelled, after a restart without a network', async () => {
    await app.goOffline();

    await app.restart();
    await press('Appointments');
    await press('Confirmed');

    await see('Toothache');
    await see('Offline');
    expect(screen.getByRole('button', { name: 'Cancel' })).toBeDisabled();
  });

  test('the app catches up by itself when the server is back', async () => {
    await app.goOffline();
    await requestVisit(patient, dentist, '2027-02-02 10:00');

    app.link.restore();

    await gone('Offline');
    await see('Requested');
  });

  test('the token stays out of the phone’s storage', () => {
    expect(savedText()).not.toContain(patient.token);
  });

  test('a 401 signs the patient out and leaves nothing of theirs', async () => {
    await ok(patient.post('/auth/logout'));

    await see('Browse dentists');
    await waitFor(() => expect(savedText()).not.toMatch(/Toothache|Andrei/));
    expect(await app.device.keychain.read()).toBeNull();
  });
});
