import { waitFor } from '@testing-library/react-native';
import {
  registerDevice,
  signUpDentist,
  signUpPatient,
  visitorOf,
} from '../../support/people';
import {
  confirmedVisit,
  freeStarts,
  reload,
  requestVisit,
  walkInVisit,
} from '../../support/visits';
import { startApp, world } from '../support/app';
import { press, see, type } from '../support/user';

let dentist, patient;

beforeEach(async () => {
  [dentist, patient] = await Promise.all([
    signUpDentist(world),
    signUpPatient(world),
  ]);
});

describe('acceptance checks', () => {
  test('Request reaches dentist', async () => {
    const { device } = await startApp({ as: dentist });
    device.notifications.permission = 'granted';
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
  expect((await reload(dentist, visit)).dentistNote).toBe('Allergic to latex');
});
