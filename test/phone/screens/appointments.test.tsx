import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ok } from '../../support/http';
import { signUpDentist, signUpPatient } from '../../support/people';
import { at } from '../../support/times';
import {
  confirmedVisit,
  reload,
  requestVisit,
  setStatus,
  walkInVisit,
} from '../../support/visits';
import { startApp, world } from '../support/app';
import { gone, press, see } from '../support/user';

let dentist;
let patient;

beforeEach(async () => {
  dentist = await signUpDentist(world, { offersEarlierTimes: true });
  patient = await signUpPatient(world);
});

const cancelButton = () => screen.getByRole('button', { name: 'Cancel' });

async function openAppointments() {
  const app = await startApp({ as: patient });
  await press('Appointments');
  return app;
}

describe('acceptance checks', () => {
  test('New patient starts empty', async () => {
    await openAppointments();

    await see('No appointments yet');
  });

  test('Late cancellation blocked', async () => {
    await confirmedVisit(patient, dentist, '2027-01-25 09:00');
    await openAppointments();

    await press('Confirmed');

    await see('Contact the dentist');
    expect(cancelButton()).toBeDisabled();
  });
});

describe('following a request', () => {
  test('the dentist’s answer shows without a refresh', async () => {
    const request = await requestVisit(patient, dentist, '2027-02-01 10:00');
    await openAppointments();
    await see('Requested');

    await setStatus(dentist, request, 'confirmed');

    await see('Confirmed');
  });

  test('a declined request is in History, with the dentist’s note', async () => {
    const request = await requestVisit(patient, dentist, '2027-02-01 10:00');
    await setStatus(dentist, request, 'declined', {
      cancelReason: 'I am away that day.',
    });
    await openAppointments();

    await press('History');
    await press('Declined');

    await see('I am away that day.');
  });
});

describe('cancelling', () => {
  test('exactly two hours before the start, a patient can still cancel', async () => {
    const visit = await confirmedVisit(patient, dentist, '2027-01-25 10:00');
    await openAppointments();

    await press('Cancel');
    await press('Yes, cancel');

    await see('No upcoming appointments');
    expect((await reload(dentist, visit)).status).toBe('cancelled');
  });

  test('a cancellation confirmed too late is refused in plain words', async () => {
    await confirmedVisit(patient, dentist, '2027-01-25 10:00');
    const app = await openAppointments();
    await press('Cancel');
    await app.setTime(at('2027-01-25 08:01'));

    await press('Yes, cancel');

    await see('The visit starts in less than 2 hours. Contact the dentist.');
  });

  test('“Contact the dentist” offers a call and the chat', async () => {
    await confirmedVisit(patient, dentist, '2027-01-25 09:00');
    await openAppointments();

    await press('Contact the dentist');

    await see('Call');
    await see('Message');
  });
});

describe('moving a visit', () => {
  test('the old time stays confirmed beside the request for the new one', async () => {
    await confirmedVisit(patient, dentist, '2027-01-27 10:00');
    await openAppointments();
    await press('Confirmed');

    await press('Move to another time');
    await press('Thu, 28 January 2027');
    await press('Thu, 28 Jan, 14:00');
    await press('Send request');

    await see('You have asked to move this visit.');
    await see('Confirmed');
    await see('Requested');
  });

  test('once the dentist accepts, only the new time is upcoming', async () => {
    const visit = await confirmedVisit(patient, dentist, '2027-01-27 10:00');
    const move = await requestVisit(patient, dentist, '2027-01-28 14:00', {
      replacesId: visit.id,
    });
    await openAppointments();
    await see('10:00 – 10:30');

    await setStatus(dentist, move, 'confirmed');

    await gone('10:00 – 10:30');
    await see('14:00 – 14:30');
  });

  test('a long visit is offered only the starts at which it fits', async () => {
    const { id } = await ok(
      dentist.post('/visit-types', { name: 'Root canal', minutes: 90 }),
    );
    await confirmedVisit(patient, dentist, '2027-01-27 10:00', {
      visitTypeId: id,
    });
    await openAppointments();
    await press('Confirmed');

    await press('Move to another time');

    await see('15:30');
    expect(screen.queryByText('16:00')).toBeNull();
  });
});

describe('earlier times', () => {
  async function visitWithOffer() {
    const visit = await confirmedVisit(patient, dentist, '2027-02-01 10:00');
    await ok(
      patient.patch(`/appointments/${visit.id}`, { wantsEarlier: true }),
    );
    await setStatus(
      dentist,
      await walkInVisit(dentist, '2027-01-25 11:00'),
      'cancelled',
    );
    await world.runJob('offers');
    return visit;
  }

  test('a patient can ask to be offered one', async () => {
    const visit = await confirmedVisit(patient, dentist, '2027-02-01 10:00');
    await openAppointments();
    await press('Confirmed');

    fireEvent(
      screen.getByLabelText('Offer me an earlier time'),
      'valueChange',
      true,
    );

    await waitFor(async () =>
      expect((await reload(patient, visit)).wantsEarlier).toBe(true),
    );
  });

  test('one tap takes the offered time', async () => {
    const visit = await visitWithOffer();
    await openAppointments();

    await press('Take this time');

    await see('Your visit has moved to the earlier time.');
    expect(await reload(patient, visit)).toMatchObject({
      status: 'confirmed',
      startAt: at('2027-01-25 11:00'),
    });
  });

  test('declining leaves the visit as it was', async () => {
    const visit = await visitWithOffer();
    await openAppointments();

    await press('No, thanks');

    await gone('An earlier time is free');
    expect((await reload(patient, visit)).startAt).toBe(visit.startAt);
  });

  test('an offer that lapsed on the screen is explained', async () => {
    await visitWithOffer();
    const app = await openAppointments();
    const accept = await screen.findByText('Take this time');
    await app.setTime(at('2027-01-25 08:31'));

    fireEvent.press(accept);

    await see(/This offer is no longer open/);
  });
});

describe('what the phone keeps', () => {
  let app;
  const savedText = () => [...app.device.storage.entries.values()].join();

  beforeEach(async () => {
    await confirmedVisit(patient, dentist, '2027-02-01 10:00', {
      reason: 'Toothache',
    });
    app = await openAppointments();
    await waitFor(() => expect(savedText()).toContain('Toothache'));
  });

  test('appointments can be read, but not cancelled, after a restart without a network', async () => {
    await app.goOffline();

    await app.restart();
    await press('Appointments');
    await press('Confirmed');

    await see('Toothache');
    await see('Offline');
    expect(cancelButton()).toBeDisabled();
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
