import { ok } from '../../support/http';
import { signUpDentist, signUpPatient } from '../../support/people';
import { confirmedVisit, span } from '../../support/visits';
import { startApp, world } from '../support/app';
import { press, see, type } from '../support/user';

let dentist, patient;

beforeEach(async () => {
  [dentist, patient] = await Promise.all([
    signUpDentist(world),
    signUpPatient(world),
  ]);
});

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
