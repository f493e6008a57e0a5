import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import * as gridLayout from '../../../src/components/calendar/gridLayout';
import { ok } from '../../support/http';
import {
  registerDevice,
  signUpDentist,
  signUpPatient,
  visitorOf,
} from '../../support/people';
import { at } from '../../support/times';
import {
  confirmedVisit,
  freeStarts,
  reload,
  requestVisit,
  setStatus,
  span,
  walkInVisit,
} from '../../support/visits';
import { startApp, world } from '../support/app';
import { pickDateTime } from '../support/fakeDeviceViews';
import { gone, press, see, type } from '../support/user';

// The grid's measures on the tests' phone.
const HOUR_HEIGHT = 92;
const DAY_WIDTH = 50;

let dentist;
let patient;

beforeEach(async () => {
  dentist = await signUpDentist(world);
  patient = await signUpPatient(world);
});

function registeredForPushes() {
  return waitFor(async () =>
    expect(await world.sql('select token from device_tokens')).toHaveLength(1),
  );
}

async function switchOn(label) {
  fireEvent(await screen.findByLabelText(label), 'valueChange', true);
}

describe('acceptance checks', () => {
  test('Request reaches dentist', async () => {
    const { device } = await startApp({ as: dentist });
    device.notifications.permission = 'granted';
    await registeredForPushes();
    await press('Requests');
    await see('No requests waiting');

    const request = await requestVisit(patient, dentist, '2027-01-26 10:00');
    await see('Andrei Toma');
    await world.deliverNotices();

    expect(request.status).toBe('requested');
    await waitFor(() =>
      expect(device.notifications.displayed).toMatchObject([
        { data: { appointmentId: request.id } },
      ]),
    );
    expect(
      await freeStarts(visitorOf(world), dentist, '2027-01-26'),
    ).not.toContain(request.startAt);
  });

  test('Accept notifies patient', async () => {
    await registerDevice(patient);
    const request = await requestVisit(patient, dentist, '2027-01-26 10:00');
    await startApp({ as: dentist });

    await press(/^Requests/);
    await press('Accept');
    await see('No requests waiting');
    await world.deliverNotices();

    expect((await reload(patient, request)).status).toBe('confirmed');
    expect(await world.texts()).toMatchObject([{ phone: '+40721234567' }]);
    expect(
      await world.sql(
        "select channel, status from notification_logs where user_id = $1 and channel in ('push', 'sms') order by channel",
        [patient.id],
      ),
    ).toEqual([
      { channel: 'push', status: 'sent' },
      { channel: 'sms', status: 'sent' },
    ]);
  });
});

describe('deciding', () => {
  test('the note of a decline reaches the patient', async () => {
    const request = await requestVisit(patient, dentist, '2027-01-26 10:00');
    await startApp({ as: dentist });

    await press(/^Requests/);
    await press('Decline');
    await type(/^Note for the patient/, 'I am at a course');
    await press('Yes, decline');

    await see('Request declined');
    expect(await reload(patient, request)).toMatchObject({
      status: 'declined',
      cancelReason: 'I am at a course',
    });
  });

  test('an ended visit is marked from “To mark”', async () => {
    const visit = await walkInVisit(dentist, '2027-01-25 07:00');
    await startApp({ as: dentist });

    await press('Requests');
    await press('To mark (1)');
    await press('Completed');
    await press('Yes, completed');

    await see('Nothing to mark');
    expect((await reload(dentist, visit)).status).toBe('completed');
  });

  test('the reason for cancelling reaches the patient', async () => {
    const visit = await confirmedVisit(patient, dentist, '2027-01-25 10:00');
    await startApp({ as: dentist });

    await press(/^Andrei Toma/);
    await press('Cancel appointment');
    await type(/^Reason/, 'The chair is broken');
    await press('Yes, cancel');

    await see('Cancelled by you');
    expect((await reload(patient, visit)).cancelReason).toBe(
      'The chair is broken',
    );
  });

  test('a private note is kept', async () => {
    const visit = await walkInVisit(dentist, '2027-01-25 10:00');
    await startApp({ as: dentist });

    await press(/^Vlad Oprea/);
    await press(/^Private note/);
    await type('Private note', 'Allergic to latex');
    await press('Save note');

    await see('Note saved');
    expect((await reload(dentist, visit)).dentistNote).toBe(
      'Allergic to latex',
    );
  });
});

describe('moving', () => {
  function holdAndPull(visit, distance) {
    const finger = createGestureController(`drag-${visit.id}`);
    const pulled = { translationX: 0, translationY: 0, ...distance };
    act(() => finger.begin());
    act(() => finger.activate());
    act(() => finger.update(pulled));
    return { release: () => act(() => finger.end(pulled)) };
  }

  async function drag(visit, distance) {
    await screen.findByLabelText(/^Vlad Oprea/);
    holdAndPull(visit, distance).release();
  }

  test('a visit dragged in the week moves to that day and time', async () => {
    const visit = await walkInVisit(dentist, '2027-01-25 10:00');
    await startApp({ as: dentist });
    await press('Week');

    await drag(visit, {
      translationX: 2 * DAY_WIDTH,
      translationY: 1.5 * HOUR_HEIGHT,
    });
    await press('Move');

    await see('Appointment moved');
    expect(await reload(dentist, visit)).toMatchObject(
      span('2027-01-27 11:30'),
    );
  });

  test('a refused move springs back and says why', async () => {
    const visit = await walkInVisit(dentist, '2027-01-25 10:00');
    await confirmedVisit(patient, dentist, '2027-01-25 11:00');
    await startApp({ as: dentist });

    await drag(visit, { translationY: HOUR_HEIGHT });
    await gone('10:00 · Confirmed · Walk-in');
    await press('Move');

    await see('Not moved. Slot no longer available');
    await see('10:00 · Confirmed · Walk-in');
  });

  test('a drag shows its time without laying the grid out again', async () => {
    const visit = await walkInVisit(dentist, '2027-01-25 10:00');
    await startApp({ as: dentist });
    await see('Vlad Oprea');
    const layOut = jest.spyOn(gridLayout, 'tilesOf');

    const finger = holdAndPull(visit, { translationY: HOUR_HEIGHT / 4 });

    expect(screen.getByText('10:15')).toBeOnTheScreen();
    expect(layOut).not.toHaveBeenCalled();
    finger.release();
    expect(layOut).toHaveBeenCalled();
  });

  test('a visit moves to another week by editing', async () => {
    const visit = await walkInVisit(dentist, '2027-01-25 10:00');
    await startApp({ as: dentist });

    await press(/^Vlad Oprea/);
    await press('Change time');
    await press(/^Date,/);
    await pickDateTime(at('2027-03-29 12:00'));
    await press('14:00');
    await press('Move');

    await see('29 Mar – 4 Apr');
    expect(await reload(dentist, visit)).toMatchObject(
      span('2027-03-29 14:00'),
    );
  });
});

describe('booking and blocking', () => {
  test('a tap on an empty time books a new walk-in there', async () => {
    await startApp({ as: dentist });

    await press('Book Today, 25 January, 11:30');
    await type('Patient', 'Maria Lupu');
    await type(/^New patient’s phone/, '0733 111 222');
    await press('Book appointment');

    await see('Appointment booked');
    expect((await ok(dentist.get('/appointments'))).items).toMatchObject([
      {
        walkInName: 'Maria Lupu',
        walkInPhone: '+40733111222',
        ...span('2027-01-25 11:30'),
      },
    ]);
  });

  test('one of the dentist’s patients is booked for a visit type’s duration', async () => {
    await ok(dentist.post('/visit-types', { name: 'Root canal', minutes: 90 }));
    await confirmedVisit(patient, dentist, '2027-02-01 10:00');
    await startApp({ as: dentist });

    await press('New appointment');
    await type('Patient', 'toma');
    await press(/Andrei Toma/);
    await press('Root canal');
    await press('14:00');
    await press('Book appointment');

    await see('Appointment booked');
    expect(
      (await ok(patient.get('/appointments?to=2027-01-25'))).items,
    ).toMatchObject([span('2027-01-25 14:00', 90)]);
  });

  async function blockUntil(lastDay) {
    await press('Calendar options');
    await press('Block time');
    await switchOn('Whole days');
    await press(/^End date/);
    await pickDateTime(at(`${lastDay} 12:00`));
    await press('Block time');
  }

  test('a block of whole days includes its last day', async () => {
    await startApp({ as: dentist });

    await blockUntil('2027-02-05');

    await see('Blocked');
    expect(await freeStarts(patient, dentist, '2027-02-05')).toEqual([]);
  });

  test('a refused block lists the appointments in its way', async () => {
    await walkInVisit(dentist, '2027-02-03 10:00');
    await startApp({ as: dentist });

    await blockUntil('2027-02-05');

    await see('Vlad Oprea');
    await see('Wed, 3 February, 10:00 – 10:30');
  });

  test('removing a block offers its time again', async () => {
    const block = await ok(dentist.post('/blocks', span('2027-01-25 12:00')));
    await startApp({ as: dentist });

    await press(/^Blocked/);
    await press('Remove');

    await see('Block removed');
    expect(await freeStarts(patient, dentist, '2027-01-25')).toContain(
      block.startAt,
    );
  });
});

describe('reading', () => {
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
});
