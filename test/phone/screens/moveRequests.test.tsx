import { screen } from '@testing-library/react-native';
import { ok } from '../../support/http';
import { signUpDentist, signUpPatient } from '../../support/people';
import { confirmedVisit, requestVisit, setStatus } from '../../support/visits';
import { world } from '../support/app';
import { openAppointments } from '../support/bookingSteps';
import { gone, press, see } from '../support/user';

let dentist, patient;

beforeEach(async () => {
  [dentist, patient] = await Promise.all([
    signUpDentist(world),
    signUpPatient(world),
  ]);
});

test('the old time stays confirmed beside the request for the new one', async () => {
  await confirmedVisit(patient, dentist, '2027-01-27 10:00');
  await openAppointments(patient);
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
  await openAppointments(patient);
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
  await openAppointments(patient);
  await press('Confirmed');

  await press('Move to another time');

  await see('15:30');
  expect(screen.queryByText('16:00')).toBeNull();
});
