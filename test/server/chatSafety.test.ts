import { describe, expect } from 'vitest';
import { test } from '../support/serverTest';

describe('a block', () => {
  test('stops the other party’s messages', async ({ chat, dentist }) => {
    await dentist.put(`/conversations/${chat.id}/block`);
    expect((await chat.patient.send(chat.id, 'Hello')).error.code).toBe(
      'conversation_blocked',
    );
  });

  test('cannot be lifted by the one who is blocked', async ({
    chat,
    patient,
    dentist,
  }) => {
    await dentist.put(`/conversations/${chat.id}/block`);
    expect(
      (await patient.delete(`/conversations/${chat.id}/block`)).body
        .blockedByCounterpart,
    ).toBe(true);
  });

  test('that is lifted lets messages through again', async ({
    chat,
    dentist,
  }) => {
    await dentist.put(`/conversations/${chat.id}/block`);
    await dentist.delete(`/conversations/${chat.id}/block`);
    expect((await chat.patient.send(chat.id, 'Hello')).message.body).toBe(
      'Hello',
    );
  });
});

test('a report reaches support without what was written', async ({
  world,
  chat,
  patient,
  dentist,
}) => {
  await chat.patient.send(chat.id, 'Something rude');
  await dentist.post(`/conversations/${chat.id}/report`, { reason: 'abuse' });
  const report = (await world.emails()).at(-1);
  expect(report).toMatchObject({
    to: 'support@example.com',
    text: expect.stringContaining(patient.id),
  });
  expect(report.text).not.toContain('rude');
});
