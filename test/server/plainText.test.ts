import { expect } from 'vitest';
import { ok } from '../support/http';
import { signUpDentist, signUpPatient } from '../support/people';
import { test } from '../support/serverTest';
import { requestVisit, setStatus, span, walkInVisit } from '../support/visits';

const TEXT = `<b onclick="x()">&amp;</b> '); drop table users;-- $1 {{a}} %s \\\r\nBcc: other@example.com`;

test('every free-text field of an appointment comes back as it was typed', async ({
  world,
}) => {
  const patient = await signUpPatient(world, { fullName: TEXT });
  const dentist = await signUpDentist(world, {
    displayName: TEXT,
    clinicName: TEXT,
    address: `Cluj-Napoca, Str. ${TEXT}`,
  });
  const relative = await ok(
    patient.post('/family-members', { fullName: TEXT }),
  );
  const visitType = await ok(
    dentist.post('/visit-types', { name: TEXT, minutes: 30 }),
  );
  const visit = await requestVisit(patient, dentist, '2027-02-01 10:00', {
    reason: TEXT,
    familyMemberId: relative.id,
    visitTypeId: visitType.id,
  });

  expect(
    await setStatus(dentist, visit, 'cancelled', {
      cancelReason: TEXT,
      dentistNote: TEXT,
    }),
  ).toMatchObject({
    reason: TEXT,
    cancelReason: TEXT,
    dentistNote: TEXT,
    visitType: { name: TEXT },
    patient: { fullName: TEXT, bookedBy: TEXT },
    dentist: {
      displayName: TEXT,
      clinicName: TEXT,
      address: `Cluj-Napoca, Str. ${TEXT}`,
    },
  });
});

test('a walk-in with such a name is found by it', async ({ dentist }) => {
  await walkInVisit(dentist, '2027-02-01 10:00', { walkInName: TEXT });
  expect(
    (await dentist.get(`/patients?q=${encodeURIComponent(TEXT)}`)).body.items,
  ).toMatchObject([{ fullName: TEXT }]);
});

test('a block’s note comes back as it was typed', async ({ dentist }) => {
  expect(
    (await dentist.post('/blocks', { ...span('2027-02-01 10:00'), note: TEXT }))
      .body.note,
  ).toBe(TEXT);
});

test('a message comes back as it was typed', async ({ dentist, chat }) => {
  await chat.patient.send(chat.id, TEXT);
  expect(
    (await dentist.get('/conversations')).body.items[0].lastMessage.body,
  ).toBe(TEXT);
});
