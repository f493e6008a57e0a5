import { describe, expect } from 'vitest';
import { deliveryLog, noticeEmails } from '../support/notices';
import { test } from '../support/serverTest';
import { at } from '../support/times';
import { confirmedVisit, requestVisit } from '../support/visits';

const WHEN = '2027-02-01 10:00';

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

  test('is sent once for a burst of messages', async ({ world, chat }) => {
    await Promise.all(
      ['One', 'Two'].map(body => chat.patient.send(chat.id, body)),
    );
    expect(await noticeEmails(world)).toHaveLength(1);
  });

  test('is sent again for a message that comes a day later', async ({
    world,
    chat,
  }) => {
    await chat.patient.send(chat.id, 'One');
    await world.setTime(at('2027-01-26 08:00'));
    await chat.patient.send(chat.id, 'Two');
    expect(await noticeEmails(world)).toHaveLength(2);
  });

  test('is not sent once the messages are read', async ({ world, chat }) => {
    await chat.patient.send(chat.id, 'Hello');
    await chat.dentist.markRead(chat.id);
    expect(await noticeEmails(world)).toEqual([]);
  });
});
