import { describe, expect } from 'vitest';
import { ok } from '../support/http';
import {
  registerDevice,
  signIn,
  signUpDentist,
  signUpPatient,
} from '../support/people';
import {
  deliveredTexts,
  deliveredPushes,
  deliveryLog,
  forgetNotices,
  noticeEmails,
} from '../support/notices';
import { test } from '../support/serverTest';
import { openChat } from '../support/sockets';
import { at } from '../support/times';
import {
  confirmedVisit,
  requestVisit,
  setStatus,
  span,
  walkInVisit,
} from '../support/visits';

const WHEN = '2027-02-01 10:00';

const titles = pushes => pushes.map(push => push.title);

describe('the SMS', () => {
  test('for an acceptance follows the pattern, and a request sends none', async ({
    world,
    patient,
    dentist,
  }) => {
    await confirmedVisit(patient, dentist, WHEN);
    expect(await deliveredTexts(world)).toEqual([
      'Appointment on 01.02.2027 10:00 with Dr. Ioana Mureșan: confirmed',
    ]);
  });

  test('for a move adds the old time', async ({ world, patient, dentist }) => {
    const visit = await confirmedVisit(patient, dentist, WHEN);
    await forgetNotices(world);
    await dentist.patch(`/appointments/${visit.id}`, span('2027-02-02 14:00'));
    expect(await deliveredTexts(world)).toEqual([
      'Appointment on 02.02.2027 14:00 with Dr. Ioana Mureșan: confirmed (moved from 01.02.2027 10:00)',
    ]);
  });

  test('is in the patient’s language', async ({ world, dentist }) => {
    await confirmedVisit(
      await signUpPatient(world, { language: 'ro' }),
      dentist,
      WHEN,
    );
    expect(await deliveredTexts(world)).toEqual([
      'Programare pe 01.02.2027 10:00 cu Dr. Ioana Mureșan: confirmată',
    ]);
  });

  test('to a walk-in is in the dentist’s language', async ({ world }) => {
    await walkInVisit(await signUpDentist(world, { language: 'ro' }), WHEN, {
      walkInPhone: '0744111222',
    });
    await world.deliverNotices();
    expect(await world.texts()).toEqual([
      { phone: '+40744111222', text: expect.stringContaining('confirmată') },
    ]);
  });

  test('is skipped without a phone', async ({ world, dentist }) => {
    await confirmedVisit(
      await signUpPatient(world, { phone: null }),
      dentist,
      WHEN,
    );
    expect(await deliveryLog(world, 'sms')).toEqual([]);
  });

  test('is not sent for a walk-in recorded afterwards', async ({
    world,
    dentist,
  }) => {
    await walkInVisit(dentist, '2027-01-25 07:00', {
      walkInPhone: '0744111222',
    });
    expect(await deliveredTexts(world)).toEqual([]);
  });

  test('is not sent for a note', async ({ world, patient, dentist }) => {
    const visit = await confirmedVisit(patient, dentist, WHEN);
    await forgetNotices(world);
    await ok(
      dentist.patch(`/appointments/${visit.id}`, { dentistNote: 'Nervous' }),
    );
    expect(await deliveredTexts(world)).toEqual([]);
  });
});

describe('a push', () => {
  test('tells the dentist of a request and of its cancellation', async ({
    world,
    patient,
    dentist,
  }) => {
    await registerDevice(dentist);
    await setStatus(
      patient,
      await requestVisit(patient, dentist, WHEN),
      'cancelled',
    );
    expect(titles(await deliveredPushes(world))).toEqual([
      'New request',
      'Appointment cancelled',
    ]);
  });

  test('goes to each of the user’s devices', async ({
    world,
    patient,
    dentist,
  }) => {
    await registerDevice(patient, 'phone');
    await registerDevice(await signIn(world, patient.email), 'tablet');
    await confirmedVisit(patient, dentist, WHEN);
    expect(
      (await deliveredPushes(world)).map(push => push.token).sort(),
    ).toEqual(['phone', 'tablet']);
  });

  test('is not sent once the switch is off', async ({
    world,
    patient,
    dentist,
  }) => {
    await registerDevice(patient);
    await patient.patch('/me/preferences', { pushEnabled: false });
    await confirmedVisit(patient, dentist, WHEN);
    expect(await deliveredPushes(world)).toEqual([]);
  });

  test('that was queued does not follow the device to its next owner', async ({
    world,
    patient,
    otherPatient,
    dentist,
  }) => {
    await registerDevice(patient, 'shared phone');
    await confirmedVisit(patient, dentist, WHEN);
    await registerDevice(otherPatient, 'shared phone');
    expect(await deliveredPushes(world)).toEqual([]);
  });
});

describe('the in-app list', () => {
  test('links a request to its appointment', async ({ patient, dentist }) => {
    const { id } = await requestVisit(patient, dentist, WHEN);
    expect((await dentist.get('/notifications')).body.items).toMatchObject([
      { kind: 'request', appointmentId: id, read: false },
    ]);
  });

  test('counts only what is unread', async ({ patient, dentist }) => {
    await confirmedVisit(patient, dentist, WHEN);
    await confirmedVisit(patient, dentist, '2027-02-02 10:00');
    const { items } = await ok(patient.get('/notifications'));
    await patient.post(`/notifications/${items[0].id}/read`);
    expect((await patient.get('/counters')).body.notifications).toBe(1);
  });

  test('can be marked read all at once', async ({ patient, dentist }) => {
    await confirmedVisit(patient, dentist, WHEN);
    await patient.post('/notifications/read');
    expect((await patient.get('/counters')).body.notifications).toBe(0);
  });

  test('has one entry for a burst of messages', async ({
    world,
    patient,
    dentist,
  }) => {
    const chat = await openChat(world, patient, dentist);
    await Promise.all(
      ['One', 'Two', 'Three'].map(body => chat.patient.send(chat.id, body)),
    );
    expect((await dentist.get('/notifications')).body.items).toMatchObject([
      { kind: 'message', conversationId: chat.id },
    ]);
  });
});

describe('the email about what is unread', () => {
  test('waits for ten minutes', async ({ world, patient, dentist }) => {
    await requestVisit(patient, dentist, WHEN);
    await world.deliverNotices(8);
    expect(await deliveryLog(world, 'email')).toMatchObject([
      { status: 'queued' },
    ]);
  });

  test('tells the dentist of a request', async ({
    world,
    patient,
    dentist,
  }) => {
    await requestVisit(patient, dentist, WHEN);
    expect(await noticeEmails(world)).toMatchObject([
      { to: dentist.email, subject: 'Molaro: New request' },
    ]);
  });

  test('is not sent once the request is answered', async ({
    world,
    patient,
    dentist,
  }) => {
    await confirmedVisit(patient, dentist, WHEN);
    expect(await noticeEmails(world)).toEqual([]);
  });

  test('is sent once for a burst of messages', async ({
    world,
    patient,
    dentist,
  }) => {
    const chat = await openChat(world, patient, dentist);
    await Promise.all(
      ['One', 'Two'].map(body => chat.patient.send(chat.id, body)),
    );
    expect(await noticeEmails(world)).toHaveLength(1);
  });

  test('is sent again for a message that comes a day later', async ({
    world,
    patient,
    dentist,
  }) => {
    const chat = await openChat(world, patient, dentist);
    await chat.patient.send(chat.id, 'One');
    await world.setTime(at('2027-01-26 08:00'));
    await chat.patient.send(chat.id, 'Two');
    expect(await noticeEmails(world)).toHaveLength(2);
  });

  test('is not sent once the messages are read', async ({
    world,
    patient,
    dentist,
  }) => {
    const chat = await openChat(world, patient, dentist);
    await chat.patient.send(chat.id, 'Hello');
    await chat.dentist.markRead(chat.id);
    expect(await noticeEmails(world)).toEqual([]);
  });
});
