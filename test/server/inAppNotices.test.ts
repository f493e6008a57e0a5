import { describe, expect } from 'vitest';
import { ok } from '../support/http';
import { test } from '../support/serverTest';
import { confirmedVisit, requestVisit } from '../support/visits';

const WHEN = '2027-02-01 10:00';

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

  test('has one entry for a burst of messages', async ({ dentist, chat }) => {
    await Promise.all(
      ['One', 'Two', 'Three'].map(body => chat.patient.send(chat.id, body)),
    );
    expect((await dentist.get('/notifications')).body.items).toMatchObject([
      { kind: 'message', conversationId: chat.id },
    ]);
  });
});
