import { ok } from './http';
import { freeUp, offersTo, waitingVisit } from './offerTest';
import { codeSentTo, signUpDentist, signUpPatient, visitorOf } from './people';
import { span } from './visits';

/** A patient and a dentist with one of every kind of record, and people who have nothing to do with them. */
export async function buildScene(world) {
  const visitor = visitorOf(world);
  const [dentist, patient, strangeDentist, strangePatient] = await Promise.all([
    signUpDentist(world, { offersEarlierTimes: true }),
    signUpPatient(world),
    signUpDentist(world),
    signUpPatient(world),
  ]);
  const appointment = await waitingVisit(patient, dentist, '2027-02-15 10:00');
  await freeUp(dentist);
  await visitor.post('/auth/code/request', { email: 'new@example.com' });

  return {
    people: { visitor, strangePatient, strangeDentist, patient, dentist },
    code: await codeSentTo(world, 'new@example.com'),
    // By the first part of a route's path.
    records: {
      dentists: dentist,
      patients: patient,
      appointments: appointment,
      offers: (await offersTo(patient))[0],
      notifications: (await ok(patient.get('/notifications'))).items[0],
      blocks: await ok(dentist.post('/blocks', span('2027-03-01 10:00'))),
      conversations: await ok(
        patient.post('/conversations', { dentistId: dentist.id }),
      ),
      'visit-types': await ok(
        dentist.post('/visit-types', { name: 'Check-up', minutes: 30 }),
      ),
      'family-members': await ok(
        patient.post('/family-members', { fullName: 'Ilinca Toma' }),
      ),
    },
  };
}
