import { fireEvent, screen } from '@testing-library/react-native';
import { ok } from '../../support/http';
import {
  codeSentTo,
  signIn,
  signUpPatient,
  visitorOf,
} from '../../support/people';
import { at } from '../../support/times';
import { startApp, world } from '../support/app';
import { dragPinTo, pickDateTime } from '../support/fakeDeviceViews';
import { press, see, textsLike, type } from '../support/user';

const email = 'maria@example.com';
const password = 'a long password';

async function askForCode() {
  await press('Create account');
  await type('Email', email);
  await press('Send code');
  await see('Check your email');
}

async function enterCode(code) {
  await type('Code', code);
  await press('Confirm');
}

async function signInWith(typedPassword) {
  await press('Sign in');
  await type('Email', email);
  await type('Password', typedPassword);
  await press('Sign in');
}

async function patientWithPassword() {
  const patient = await signUpPatient(world, { email });
  await ok(patient.put('/me/password', { password }));
}

async function startDentistSetup(address) {
  const newcomer = await signIn(world);
  await startApp({ as: newcomer });
  await press(/I’m a dentist/);
  await type('Display name', 'Dr. Ana Pop');
  await type('Clinic name', 'Dental Pop');
  await type('Phone', '0264123456');
  await press('Continue');
  await type('Address', address);
  return newcomer;
}

async function finishDentistSetup(newcomer) {
  await press('Continue');
  await press('Save');
  await see('Requests');
  return (await ok(newcomer.get('/me'))).dentist;
}

describe('acceptance checks', () => {
  test('New dentist setup', async () => {
    await patientWithPassword();
    await startDentistSetup('Str. Horea 12, Cluj-Napoca');
    await press('Continue');
    await type('Slot length (minutes)', '30');
    fireEvent(screen.getByLabelText('Monday'), 'valueChange', true);
    await press('Monday, until 17:00');
    await pickDateTime('2001-01-01T12:00Z');
    await press('Save');

    await press('Settings');
    await press('Sign out');
    await press('Sign out');
    await signInWith(password);
    await press(/Dr. Ana Pop/);
    await press('View calendar');

    const sixSlots = ['09:00', '09:30', '10:00', '10:30', '11:00', '11:30'];
    await screen.findByLabelText('Today, 25 Jan, 11:30');
    expect(textsLike(/^\d\d:\d\d$/)).toEqual(sixSlots);
    await press('Next week');
    await screen.findByLabelText('Mon, 1 Feb, 11:30');
    expect(textsLike(/^\d\d:\d\d$/)).toEqual(sixSlots);
  });
});

test('a patient signs up with an email code and sets a password', async () => {
  await startApp();
  await askForCode();
  await enterCode(await codeSentTo(world, email));
  await press(/I’m a patient/);
  await type('Full name', 'Maria Popescu');
  await type('Phone', '0721234567');
  await type('Birth year (optional)', '1990');
  await type('Password (optional)', password);
  await press('Save');

  await see('Find a dentist');
  const { user } = await ok(
    visitorOf(world).post('/auth/login', { email, password }),
  );
  expect(user).toMatchObject({
    role: 'patient',
    fullName: 'Maria Popescu',
    phone: '+40721234567',
    birthYear: 1990,
  });
});

test('a set-up that the server refused can be sent again, however late', async () => {
  const newcomer = await signIn(world);
  await world.setTime(at('2027-01-25 09:00'));
  await startApp({ as: newcomer });
  await press(/I’m a patient/);
  await type('Full name', 'Maria Popescu');
  await type('Birth year (optional)', '2030');
  await type('Password (optional)', password);
  await press('Save');
  await see('Enter a birth year, such as 1985.');

  await type('Birth year (optional)', '2003');
  await press('Save');
  await see('Find a dentist');
});

test('a new account takes the language of the app', async () => {
  const newcomer = await signIn(world);
  await startApp({ as: newcomer, locale: 'ro-RO' });
  await press(/Sunt pacient/);
  await type('Nume complet', 'Maria Popescu');
  await press('Salvează');

  await see('Setări');
  expect((await ok(newcomer.get('/me'))).language).toBe('ro');
});

test('after a wrong code, a new one signs in', async () => {
  await startApp();
  await askForCode();
  const code = await codeSentTo(world, email);
  await enterCode(code === '000000' ? '111111' : '000000');
  await see('That code is wrong or has expired.');

  await press('Send a new code');
  await see(/We sent a new code/);
  await enterCode(await codeSentTo(world, email));

  await see('How will you use Molaro?');
});

test('a forgotten password is replaced after signing in by code', async () => {
  await patientWithPassword();
  await startApp();
  await signInWith('a wrong guess');
  await see('Wrong email or password.');

  await press('Forgot password?');
  await press('Send code');
  await see('Check your email');
  await enterCode(await codeSentTo(world, email));
  await press('Settings');
  await press('Password');
  await type('New password', 'a better password');
  await press('Save');

  await see('Saved');
  const login = await visitorOf(world).post('/auth/login', {
    email,
    password: 'a better password',
  });
  expect(login.status).toBe(200);
});

test('an address that matches no place says what to add', async () => {
  await startDentistSetup('Strada Paris 5');
  await press('Continue');

  await see(/Add the town or commune and its county/);
  expect(screen.getByText('Step 2 of 3')).toBeOnTheScreen();
});

test('a dentist chooses among the places that share a name', async () => {
  const newcomer = await startDentistSetup('Str. Morii 4, Sânmartin');
  const { items } = await ok(newcomer.get('/places?address=Sanmartin'));
  fireEvent.press(await screen.findByRole('radio', { name: items[1].label }));

  expect(await finishDentistSetup(newcomer)).toMatchObject({
    placeId: items[1].id,
    lat: items[1].lat,
  });
});

test('the clinic is saved where its pin was dragged', async () => {
  const newcomer = await startDentistSetup('Str. Horea 12, Cluj-Napoca');
  await dragPinTo({ lat: 46.7771, lon: 23.5872 });

  expect(await finishDentistSetup(newcomer)).toMatchObject({
    lat: 46.7771,
    lon: 23.5872,
  });
});

test('going back a step keeps what was typed', async () => {
  await startDentistSetup('Cluj-Napoca');
  await press('Back');

  expect(await screen.findByLabelText('Clinic name')).toHaveDisplayValue(
    'Dental Pop',
  );
});
