import { screen } from '@testing-library/react-native';
import { signUpDentist, signUpPatient } from '../../support/people';
import { at } from '../../support/times';
import {
  confirmedVisit,
  requestVisit,
  setStatus,
  walkInVisit,
} from '../../support/visits';
import { startApp, world } from '../support/app';
import { pickDateTime } from '../support/fakeDeviceViews';
import { gone, press, see, switchOn } from '../support/user';

let dentist, patient;

beforeEach(async () => {
  [dentist, patient] = await Promise.all([
    signUpDentist(world),
    signUpPatient(world),
  ]);
});

test('an empty day says how to add a visit', async () => {
  await startApp({ as: dentist });

  await see('Nothing booked. Tap a time to add a visit.');
});

test('the week’s name leads to any date', async () => {
  await walkInVisit(dentist, '2027-03-10 10:00');
  await startApp({ as: dentist });

  await press('25 – 31 January');
  await pickDateTime(at('2027-03-10 12:00'));

  await see('Vlad Oprea');
});

test('cancelled visits are hidden until asked for', async () => {
  await setStatus(
    dentist,
    await walkInVisit(dentist, '2027-01-25 10:00'),
    'cancelled',
  );
  await confirmedVisit(patient, dentist, '2027-01-25 10:00');
  await startApp({ as: dentist });
  await see('Andrei Toma');
  await gone('Vlad Oprea');

  await press('Calendar options');
  await switchOn('Show declined and cancelled');
  await press('Close');

  await see('Vlad Oprea');
});

test('offline, a week that was never loaded offers a retry', async () => {
  const app = await startApp({ as: dentist });
  await app.goOffline();

  await press('Next week');

  await see(/^Molaro can’t be reached/);
  await see('Try again');
});

test('offline, the week stays readable and nothing can be changed', async () => {
  await walkInVisit(dentist, '2027-01-25 10:00');
  await requestVisit(patient, dentist, '2027-01-27 10:00');
  const app = await startApp({ as: dentist });
  await see('Vlad Oprea');

  await app.goOffline();
  expect(screen.getByLabelText('New appointment')).toBeDisabled();
  await press('Wed, 27 January 2027');
  await press(/^Andrei Toma/);

  for (const name of ['Accept', 'Decline', 'Change time']) {
    expect(await screen.findByRole('button', { name })).toBeDisabled();
  }
});
