import { describe, expect } from 'vitest';
import { ok } from '../support/http';
import { registerDevice, signIn, signUpPatient } from '../support/people';
import {
  deliveredTexts,
  deliveredPushes,
  forgetNotices,
} from '../support/notices';
import { test } from '../support/serverTest';
import { openChat } from '../support/sockets';
import {
  confirmedVisit,
  reload,
  requestVisit,
  span,
  tryRequest,
  walkInVisit,
} from '../support/visits';
import { wholeDatabase } from '../support/wholeDatabase';

const WHEN = '2027-02-01 10:00';

/** Touches every table that could keep a copy of either party's details. */
async function useEverything(world, patient, dentist) {
  await registerDevice(patient);
  await registerDevice(dentist);
  const child = await ok(
    patient.post('/family-members', { fullName: 'Ilinca Toma' }),
  );
  await confirmedVisit(patient, dentist, WHEN, { reason: 'Toothache' });
  await world.deliverNotices();
  await confirmedVisit(patient, dentist, '2027-02-02 10:00', {
    familyMemberId: child.id,
  });
  await walkInVisit(dentist, '2027-02-03 10:00', {
    walkInPhone: '0744111222',
    dentistNote: 'Private note',
  });
  await dentist.post('/blocks', {
    ...span('2027-02-04 10:00'),
    note: 'Private block',
  });
  const chat = await openChat(world, patient, dentist);
  await chat.patient.send(chat.id, 'Hello');
  await chat.dentist.send(chat.id, 'Good morning');
}

describe('a patient who deletes their account', () => {
  test('leaves no name, email, phone or visit reason in the database', async ({
    world,
    patient,
    dentist,
  }) => {
    await useEverything(world, patient, dentist);
    await ok(patient.delete('/me'));
    await world.deliverNotices(10);
    expect(await wholeDatabase(world)).not.toMatch(
      new RegExp(
        `andrei|ilinca|toma|721234567|toothache|${patient.email}`,
        'i',
      ),
    );
  });

  test('cancels even a visit that starts within two hours', async ({
    patient,
    dentist,
  }) => {
    const visit = await confirmedVisit(patient, dentist, '2027-01-25 09:00');
    await patient.delete('/me');
    expect(await reload(dentist, visit)).toMatchObject({
      status: 'cancelled',
      patient: { fullName: 'Deleted user' },
    });
  });

  test('has the dentist told', async ({ world, patient, dentist }) => {
    await confirmedVisit(patient, dentist, WHEN);
    await registerDevice(dentist);
    await patient.delete('/me');
    expect(await deliveredPushes(world)).toMatchObject([
      { body: 'Deleted user cancelled the appointment on 01.02.2027 10:00' },
    ]);
  });

  test('leaves the dentist their own notes', async ({ patient, dentist }) => {
    const visit = await confirmedVisit(patient, dentist, WHEN);
    await dentist.patch(`/appointments/${visit.id}`, {
      dentistNote: 'Filling on 36',
    });
    await patient.delete('/me');
    expect((await reload(dentist, visit)).dentistNote).toBe('Filling on 36');
  });

  test('leaves their three messages, from "Deleted user"', async ({
    patient,
    dentist,
    chat,
  }) => {
    await Promise.all(
      ['One', 'Two', 'Three'].map(body => chat.patient.send(chat.id, body)),
    );
    await patient.delete('/me');
    const { items } = await ok(
      dentist.get(`/conversations/${chat.id}/messages`),
    );
    expect(items.map(message => message.senderName)).toEqual(
      Array(3).fill('Deleted user'),
    );
  });

  test('can no longer be written to', async ({ patient, chat }) => {
    await patient.delete('/me');
    expect((await chat.dentist.send(chat.id, 'Hello?')).error.code).toBe(
      'account_deleted',
    );
  });

  test('can no longer be booked', async ({ patient, dentist }) => {
    await requestVisit(patient, dentist, WHEN);
    await patient.delete('/me');
    expect(
      (
        await dentist.post('/appointments', {
          patientId: patient.id,
          ...span(WHEN),
        })
      ).body.code,
    ).toBe('account_deleted');
  });

  test('is signed out everywhere', async ({ world, patient }) => {
    const otherDevice = await signIn(world, patient.email);
    await patient.delete('/me');
    expect((await otherDevice.get('/me')).status).toBe(401);
  });

  test('can register again, as a stranger', async ({
    world,
    patient,
    dentist,
  }) => {
    await confirmedVisit(patient, dentist, WHEN);
    await patient.delete('/me');
    const again = await signUpPatient(world, { email: patient.email });
    expect((await again.get('/appointments')).body.items).toEqual([]);
  });
});

describe('a dentist who deletes their account', () => {
  test('leaves no name, email, phone, note or walk-in in the database', async ({
    world,
    patient,
    dentist,
  }) => {
    await useEverything(world, patient, dentist);
    await ok(dentist.delete('/me'));
    await world.deliverNotices(10);
    expect(await wholeDatabase(world)).not.toMatch(
      new RegExp(
        `ioana|mure.an|264123456|oprea|744111222|private|${dentist.email}`,
        'i',
      ),
    );
  });

  test('has patients and walk-ins told, under the clinic’s name', async ({
    world,
    patient,
    dentist,
  }) => {
    await confirmedVisit(patient, dentist, WHEN);
    await walkInVisit(dentist, '2027-02-02 10:00', {
      walkInPhone: '0744111222',
    });
    await forgetNotices(world);
    await dentist.delete('/me');
    expect((await deliveredTexts(world)).sort()).toEqual([
      'Appointment on 01.02.2027 10:00 with Clinica Zâmbet: cancelled',
      'Appointment on 02.02.2027 10:00 with Clinica Zâmbet: cancelled',
    ]);
  });

  test('leaves search', async ({ visitor, dentist }) => {
    await dentist.delete('/me');
    expect((await visitor.get('/dentists')).body.items).toEqual([]);
  });

  test('leaves the clinic’s name in patients’ history', async ({
    patient,
    dentist,
  }) => {
    const visit = await confirmedVisit(patient, dentist, WHEN);
    await dentist.delete('/me');
    expect((await reload(patient, visit)).dentist).toMatchObject({
      displayName: 'Deleted user',
      clinicName: 'Clinica Zâmbet',
    });
  });

  test('leaves no request standing that arrived at the same moment', async ({
    world,
    patient,
    otherPatient,
    dentist,
  }) => {
    await Promise.all([
      tryRequest(patient, dentist, WHEN),
      ok(dentist.delete('/me')),
      tryRequest(otherPatient, dentist, '2027-02-02 10:00'),
    ]);
    expect(
      await world.sql("select from appointments where status = 'requested'"),
    ).toEqual([]);
  });
});
