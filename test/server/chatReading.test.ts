import { describe, expect } from 'vitest';
import { unreadOf } from '../support/chatting';
import { test } from '../support/serverTest';

describe('reading a conversation', () => {
  test('tells the sender', async ({ chat, dentist }) => {
    await chat.patient.send(chat.id, 'Hello');
    const read = chat.patient.next('conversation:read');
    await chat.dentist.markRead(chat.id);
    expect(await read).toMatchObject({ readerId: dentist.id, sequence: 1 });
  });

  test('leaves unread what the reader has not seen yet', async ({
    chat,
    dentist,
  }) => {
    await chat.patient.send(chat.id, 'Seen');
    await chat.patient.send(chat.id, 'Still on its way');
    await chat.dentist.markRead(chat.id, 1);
    expect(await unreadOf(dentist, chat)).toBe(1);
  });

  test('does not mark the reader’s own messages', async ({ chat, patient }) => {
    await chat.patient.send(chat.id, 'Hello');
    await chat.patient.markRead(chat.id);
    expect(
      (await patient.get(`/conversations/${chat.id}`)).body.lastMessage.readAt,
    ).toBeNull();
  });
});
