import { screen, waitFor } from '@testing-library/react-native';
import { ok } from '../../support/http';
import { signUpDentist, signUpPatient } from '../../support/people';
import { at } from '../../support/times';
import { requestVisit, walkInVisit } from '../../support/visits';
import { startApp, world } from '../support/app';
import {
  appointmentsOf,
  chooseToday,
  MONDAY_MORNINGS,
  openCalendar,
  sendRequest,
} from '../support/bookingSteps';
import { press, see, type } from '../support/user';

const REASON = 'Reason (optional)';

let dentist, patient;

beforeEach(async () => {
  [dentist, patient] = await Promise.all([
    signUpDentist(world, { workingHours: MONDAY_MORNINGS }),
    signUpPatient(world),
  ]);
});

describe('acceptance checks', () => {
  test('Double booking', async () => {
    const rival = await signUpPatient(world);
    await startApp({ as: patient });
    await openCalendar();
    await chooseToday('11:00');

    await requestVisit(rival, dentist, '2027-01-25 11:00');
    await press('Send request');

    await see('Slot no longer available');
    expect(await appointmentsOf(dentist)).toMatchObject([
      { patientId: rival.id },
    ]);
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

    expect((await appointmentsOf(dentist)).at(-1)).toMatchObject({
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
      expect(await appointmentsOf(dentist)).toHaveLength(1),
    );
    await app.goOffline();
    await app.goOnline();

    await sendRequest();

    expect(await appointmentsOf(dentist)).toHaveLength(1);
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

  describe('going back from a typed reason', () => {
    beforeEach(async () => {
      await startApp({ as: patient });
      await chooseToday('10:00');
      await type(REASON, 'Toothache');
      await press('Back');
    });

    test('the patient can keep it', async () => {
      await press('Keep editing');

      expect(screen.getByLabelText(REASON)).toHaveDisplayValue('Toothache');
    });

    test('the patient can discard it', async () => {
      await press('Discard');

      await see('Find a dentist');
    });
  });

  test('it can be for a family member', async () => {
    const child = await ok(
      patient.post('/family-members', { fullName: 'Ilinca Toma' }),
    );
    await startApp({ as: patient });
    await chooseToday('10:00');

    await press('Ilinca Toma');
    await sendRequest();

    expect(await appointmentsOf(dentist)).toMatchObject([
      { familyMemberId: child.id },
    ]);
  });
});
