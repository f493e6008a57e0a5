import { screen } from '@testing-library/react-native';
import { ok } from '../../support/http';
import { codeSentTo, signUpDentist, signUpPatient } from '../../support/people';
import { at } from '../../support/times';
import { startApp, world } from '../support/app';
import {
  appointmentsOf,
  chooseToday,
  MONDAY_MORNINGS,
  openCalendar,
  sendRequest,
} from '../support/bookingSteps';
import { press, see, type } from '../support/user';

const SEARCH_FIELD = 'Name, clinic or address';

let dentist, patient, app;

beforeEach(async () => {
  [dentist, patient] = await Promise.all([
    signUpDentist(world, { workingHours: MONDAY_MORNINGS }),
    signUpPatient(world),
  ]);
  app = await startApp();
  await press('Browse dentists');
});

async function signInByCode(email) {
  await press('Email code');
  await type('Email', email);
  await press('Send code');
  await see('Check your email');
  await type('Code', await codeSentTo(world, email));
  await press('Confirm');
}

test('signing in leads back to the chosen slot', async () => {
  await openCalendar();
  await press('Next week');
  await press('Mon, 1 Feb, 11:00');

  await signInByCode(patient.email);
  await sendRequest();

  expect(await appointmentsOf(dentist)).toMatchObject([
    { patientId: patient.id, startAt: at('2027-02-01 11:00') },
  ]);
});

test('signing up leads back to the chosen slot', async () => {
  await chooseToday('10:00');

  await signInByCode('new@example.com');
  await press('I’m a patient');
  await type('Full name', 'Sorina Lazăr');
  await press('Save');

  await see('Request a visit');
  await see('10:00 – 10:30');
});

test('signing in leads back to the chosen chat', async () => {
  await press('Dr. Ioana Mureșan');
  await press('Message');

  await signInByCode(patient.email);

  await screen.findByPlaceholderText('Write a message');
});

test('a slot that they backed away from is forgotten', async () => {
  await chooseToday('10:00');
  await press('Back');
  await press('Appointments');
  await press('Sign in');

  await signInByCode(patient.email);

  await see('No appointments yet');
});

describe('a search made before signing in', () => {
  beforeEach(async () => {
    const { lat, lon } = dentist.user.dentist;
    app.device.location.moveTo({ lat, lon });
    await press('Near me');
    await type(SEARCH_FIELD, 'Xilofon');
    await see('No dentists match');
    await press('Appointments');
    await press('Sign in');
    await signInByCode(patient.email);
    await see('No appointments yet');
  });

  test('is still there afterwards', async () => {
    await press('Search');

    expect(screen.getByLabelText(SEARCH_FIELD)).toHaveDisplayValue('Xilofon');
    expect(screen.getByRole('button', { name: 'Near me' })).toBeSelected();
  });

  test('is not left for the next user', async () => {
    await ok(patient.delete('/me'));

    await press('Browse dentists');

    expect(screen.getByLabelText(SEARCH_FIELD)).toHaveDisplayValue('');
    expect(screen.getByRole('button', { name: 'Near me' })).not.toBeSelected();
  });
});
