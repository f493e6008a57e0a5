import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ok } from '../../support/http';
import { signUpDentist, signUpPatient } from '../../support/people';
import { at } from '../../support/times';
import {
  confirmedVisit,
  reload,
  setStatus,
  walkInVisit,
} from '../../support/visits';
import { world } from '../support/app';
import { openAppointments } from '../support/bookingSteps';
import { gone, press, see, switchOn } from '../support/user';

let dentist, patient;

beforeEach(async () => {
  [dentist, patient] = await Promise.all([
    signUpDentist(world, { offersEarlierTimes: true }),
    signUpPatient(world),
  ]);
});

async function visitWithOffer() {
  const visit = await confirmedVisit(patient, dentist, '2027-02-01 10:00');
  await ok(patient.patch(`/appointments/${visit.id}`, { wantsEarlier: true }));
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
  await openAppointments(patient);
  await press('Confirmed');

  await switchOn('Offer me an earlier time');

  await waitFor(async () =>
    expect((await reload(patient, visit)).wantsEarlier).toBe(true),
  );
});

test('one tap takes the offered time', async () => {
  const visit = await visitWithOffer();
  await openAppointments(patient);

  await press('Take this time');

  await see('Your visit has moved to the earlier time.');
  expect(await reload(patient, visit)).toMatchObject({
    status: 'confirmed',
    startAt: at('2027-01-25 11:00'),
  });
});

test('declining leaves the visit as it was', async () => {
  const visit = await visitWithOffer();
  await openAppointments(patient);

  await press('No, thanks');

  await gone('An earlier time is free');
  expect((await reload(patient, visit)).startAt).toBe(visit.startAt);
});

test('an offer that lapsed on the screen is explained', async () => {
  await visitWithOffer();
  const app = await openAppointments(patient);
  const accept = await screen.findByText('Take this time');
  await app.setTime(at('2027-01-25 08:31'));

  fireEvent.press(accept);

  await see(/This offer is no longer open/);
});
