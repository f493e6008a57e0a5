import { screen, waitFor } from '@testing-library/react-native';
import { ok } from '../../support/http';
import { codeSentTo, signUpDentist, signUpPatient } from '../../support/people';
import { at } from '../../support/times';
import { requestVisit, walkInVisit } from '../../support/visits';
import { startApp, world } from '../support/app';
import { gone, press, see, textsLike, type } from '../support/user';

const REASON = 'Reason (optional)';
const MONDAY_MORNINGS = [{ weekday: 1, start: '09:00', end: '12:00' }];
const A_TIME = /^\d\d:\d\d$/;

let dentist;
let patient;

beforeEach(async () => {
  dentist = await signUpDentist(world, { workingHours: MONDAY_MORNINGS });
  patient = await signUpPatient(world);
});

const chooseToday = time => press(`Today, 25 Jan, ${time}`);

async function openCalendar() {
  await press('Dr. Ioana Mureșan');
  await press('View calendar');
}

async function sendRequest() {
  await press('Send request');
  await see('Requested');
}

async function dentistsAppointments() {
  return (await ok(dentist.get('/appointments'))).items;
}

describe('acceptance checks', () => {
  test('Double booking', async () => {
    const rival = await signUpPatient(world);
    await startApp({ as: patient });
    await openCalendar();
    await chooseToday('11:00');

    await requestVisit(rival, dentist, '2027-01-25 11:00');
    await press('Send request');

    await see('Slot no longer available');
    expect(await dentistsAppointments()).toMatchObject([
      { patientId: rival.id },
    ]);
  });
});

describe('the calendar', () => {
  test('the next week opens on its first free day, without the times that are taken', async () => {
    await walkInVisit(dentist, '2027-02-01 09:30');
    await startApp({ as: patient });
    await openCalendar();

    await press('Next week');

    await screen.findByLabelText('Mon, 1 Feb, 09:00');
    expect(textsLike(A_TIME)).toEqual([
      '09:00',
      '10:00',
      '10:30',
      '11:00',
      '11:30',
    ]);
  });

  test('a day without free times leads to the next one that has some', async () => {
    await ok(
      dentist.post('/blocks', {
        startAt: at('2027-01-25 09:00'),
        endAt: at('2027-03-07 09:00'),
      }),
    );
    await startApp({ as: patient });
    await openCalendar();

    await press('Next free day: Mon, 8 Mar');

    await screen.findByLabelText('Mon, 8 Mar, 09:00');
  });

  test('a time taken while the app was in the background is gone on return', async () => {
    const app = await startApp({ as: patient });
    await openCalendar();
    await see('11:00');
    app.setAppState('background');
    await walkInVisit(dentist, '2027-01-25 11:00');

    app.setAppState('active');

    await gone('11:00');
  });
});

describe('the request', () => {
  test('a patient books from the search list in two taps', async () => {
    await startApp({ as: patient });

    await chooseToday('10:00');
    await press('Send request');

    await see('Requested');
    await see('10:00 – 10:30');
  });

  test('the reason outlives a lost slot', async () => {
    await startApp({ as: patient });
    await chooseToday('10:00');
    await type(REASON, 'Toothache');
    await walkInVisit(dentist, '2027-01-25 10:00');
    await press('Send request');

    await press('Choose another time');
    await chooseToday('11:00');
    await sendRequest();

    expect((await dentistsAppointments()).at(-1)).toMatchObject({
      startAt: at('2027-01-25 11:00'),
      reason: 'Toothache',
    });
  });

  test('sending again after a lost reply books once', async () => {
    const app = await startApp({ as: patient });
    await chooseToday('10:00');
    app.link.loseReplies();
    await press('Send request');
    await waitFor(async () =>
      expect(await dentistsAppointments()).toHaveLength(1),
    );
    await app.goOffline();
    await app.goOnline();

    await sendRequest();

    expect(await dentistsAppointments()).toHaveLength(1);
  });

  test('a fourth waiting request is refused in plain words', async () => {
    for (const time of ['09:00', '09:30', '10:00']) {
      await requestVisit(patient, dentist, `2027-02-01 ${time}`);
    }
    await startApp({ as: patient });
    await chooseToday('10:00');

    await press('Send request');

    await see(/You already have 3 requests waiting/);
  });

  test('a time less than two hours away warns that it can’t be cancelled', async () => {
    await startApp({ as: patient });

    await chooseToday('09:30');

    await see(/you won’t be able to cancel it/);
  });

  test('it can’t be sent offline', async () => {
    const app = await startApp({ as: patient });
    await chooseToday('10:00');

    await app.goOffline();

    expect(screen.getByRole('button', { name: 'Send request' })).toBeDisabled();
  });

  test('going back keeps a typed reason unless the patient discards it', async () => {
    await startApp({ as: patient });
    await chooseToday('10:00');
    await type(REASON, 'Toothache');

    await press('Back');
    await press('Keep editing');
    expect(screen.getByLabelText(REASON)).toHaveDisplayValue('Toothache');

    await press('Back');
    await press('Discard');
    await see('Find a dentist');
  });

  test('it can be for a family member', async () => {
    const child = await ok(
      patient.post('/family-members', { fullName: 'Ilinca Toma' }),
    );
    await startApp({ as: patient });
    await chooseToday('10:00');

    await press('Ilinca Toma');
    await sendRequest();

    expect(await dentistsAppointments()).toMatchObject([
      { familyMemberId: child.id },
    ]);
  });
});

describe('visit types', () => {
  beforeEach(async () => {
    await ok(
      dentist.post('/visit-types', {
        name: 'Root canal',
        minutes: 90,
        price: 500,
      }),
    );
    await walkInVisit(dentist, '2027-01-25 09:30');
    await startApp({ as: patient });
  });

  async function pickRootCanal() {
    await press('Standard visit');
    await press('Root canal');
  }

  test('the calendar offers only the starts at which the whole visit fits', async () => {
    await openCalendar();

    await pickRootCanal();

    await see('10:00');
    expect(textsLike(A_TIME)).toEqual(['10:00', '10:30']);
  });

  test('the appointment gets the type’s length and price', async () => {
    await chooseToday('10:00');

    await pickRootCanal();
    await sendRequest();

    await see('10:00 – 11:30');
    await see('Root canal · 500 lei');
  });

  test('the form says when a type doesn’t fit the chosen time', async () => {
    await chooseToday('09:00');

    await pickRootCanal();

    await see('This type of visit doesn’t fit at this time.');
  });
});

describe('a visitor', () => {
  beforeEach(async () => {
    await startApp();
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

    expect(await dentistsAppointments()).toMatchObject([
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
});
