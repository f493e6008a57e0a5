import { screen } from '@testing-library/react-native';
import { signUpDentist, signUpPatient } from '../../support/people';
import { at } from '../../support/times';
import {
  confirmedVisit,
  reload,
  requestVisit,
  setStatus,
} from '../../support/visits';
import { world } from '../support/app';
import { openAppointments } from '../support/bookingSteps';
import { press, see } from '../support/user';

let dentist, patient;

beforeEach(async () => {
  [dentist, patient] = await Promise.all([
    signUpDentist(world),
    signUpPatient(world),
  ]);
});

describe('acceptance checks', () => {
  test('New patient starts empty', async () => {
    await openAppointments(patient);

    await see('No appointments yet');
  });

  test('Late cancellation blocked', async () => {
    await confirmedVisit(patient, dentist, '2027-01-25 09:00');
    await openAppointments(patient);

    await press('Confirmed');

    await see('Contact the dentist');
    expect(screen.getByRole('button', { name: 'Cancel' })).toBeDisabled();
  });
});

describe('following a request', () => {
  test('the dentist’s answer shows without a refresh', async () => {
    const request = await requestVisit(patient, dentist, '2027-02-01 10:00');
    await openAppointments(patient);
    await see('Requested');

    await setStatus(dentist, request, 'confirmed');

    await see('Confirmed');
  });

  test('a declined request is in History, with the dentist’s note', async () => {
    const request = await requestVisit(patient, dentist, '2027-02-01 10:00');
    await setStatus(dentist, request, 'declined', {
      cancelReason: 'I am away that day.',
    });
    await openAppointments(patient);

    await press('History');
    await press('Declined');

    await see('I am away that day.');
  });
});

describe('cancelling', () => {
  test('exactly two hours before the start, a patient can still cancel', async () => {
    const visit = await confirmedVisit(patient, dentist, '2027-01-25 10:00');
    await openAppointments(patient);

    await press('Cancel');
    await press('Yes, cancel');

    await see('No upcoming appointments');
    expect((await reload(dentist, visit)).status).toBe('cancelled');
  });

  test('a cancellation confirmed too late is refused in plain words', async () => {
    await confirmedVisit(patient, dentist, '2027-01-25 10:00');
    const app = await openAppointments(patient);
    await press('Cancel');
    await app.setTime(at('2027-01-25 08:01'));

    await press('Yes, cancel');

    await see('The visit starts in less than 2 hours. Contact the dentist.');
  });

  test('“Contact the dentist” offers a call and the chat', async () => {
    await confirmedVisit(patient, dentist, '2027-01-25 09:00');
    await openAppointments(patient);

    await press('Contact the dentist');

    await see('Call');
    await see('Message');
  });
});
