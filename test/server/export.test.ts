import { expect } from 'vitest';
import { test } from '../support/serverTest';
import { requestVisit } from '../support/visits';

test('an export holds the caller’s profile, family, visits and messages', async ({
  patient,
  otherPatient,
  dentist,
  chat,
}) => {
  await patient.post('/family-members', { fullName: 'Ilinca Toma' });
  await requestVisit(patient, dentist, '2027-02-01 10:00', {
    reason: 'Toothache',
  });
  await requestVisit(otherPatient, dentist, '2027-02-02 10:00');
  await chat.patient.send(chat.id, 'Hello');

  expect((await patient.get('/me/export')).body).toMatchObject({
    user: { email: patient.email },
    familyMembers: [{ fullName: 'Ilinca Toma' }],
    appointments: [{ reason: 'Toothache' }],
    messages: [{ body: 'Hello' }],
  });
});
