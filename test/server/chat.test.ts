import { describe, expect } from 'vitest';
import { ok } from '../support/http';
import { test } from '../support/serverTest';
import { openChat } from '../support/sockets';

const chatTest = test.extend({
  chat: async ({ world, patient, dentist }, provide) =>
    provide(await openChat(world, patient, dentist)),
});

async function bodies(person, chat, query = '') {
  const { items } = await ok(
    person.get(`/conversations/${chat.id}/messages?${query}`),
  );
  return items.map(message => message.body);
}

const unreadOf = async (person, chat) =>
  (await ok(person.get(`/conversations/${chat.id}`))).unread;

chatTest('a message reaches the other party live', async ({ chat }) => {
  const arrived = chat.dentist.next('message:new');
  const { message } = await chat.patient.send(chat.id, 'Bună ziua');
  expect(await arrived).toEqual(message);
});

chatTest(
  'a pair has one conversation, whoever opens it',
  async ({ chat, patient, dentist }) => {
    await chat.patient.send(chat.id, 'Hello');
    expect(
      (await dentist.post('/conversations', { patientId: patient.id })).body.id,
    ).toBe(chat.id);
  },
);

chatTest(
  'a dentist does not see a conversation in which nothing was written',
  async ({ chat, dentist }) => {
    expect(
      (await dentist.get('/conversations')).body.items.map(({ id }) => id),
    ).not.toContain(chat.id);
  },
);

chatTest(
  'a message that is sent again is stored and counted once',
  async ({ chat, dentist }) => {
    const first = await chat.patient.send(chat.id, 'Hello', 'same id');
    expect(await chat.patient.send(chat.id, 'Hello', 'same id')).toEqual(first);
    expect(await unreadOf(dentist, chat)).toBe(1);
  },
);

chatTest(
  'a dentist cannot write to a stranger who only opened the conversation',
  async ({ chat }) => {
    expect((await chat.dentist.send(chat.id, 'Hello')).error.code).toBe(
      'not_found',
    );
  },
);

chatTest('two senders may use the same id', async ({ chat, patient }) => {
  await chat.patient.send(chat.id, 'Question', '1');
  await chat.dentist.send(chat.id, 'Answer', '1');
  expect(await bodies(patient, chat)).toEqual(['Answer', 'Question']);
});

chatTest(
  'messages sent without waiting keep their order',
  async ({ chat, dentist }) => {
    const sent = Array.from({ length: 20 }, (_, index) => `Message ${index}`);
    await Promise.all(sent.map(body => chat.patient.send(chat.id, body)));
    expect(await bodies(dentist, chat)).toEqual(sent.toReversed());
  },
);

chatTest(
  'an older page is not shifted by a new message',
  async ({ chat, patient }) => {
    await Promise.all(
      ['One', 'Two', 'Three'].map(body => chat.patient.send(chat.id, body)),
    );
    const { nextCursor } = await ok(
      patient.get(`/conversations/${chat.id}/messages?limit=2`),
    );
    await chat.patient.send(chat.id, 'Four');
    expect(await bodies(patient, chat, `cursor=${nextCursor}`)).toEqual([
      'One',
    ]);
  },
);

chatTest('a message may have 2,000 characters', async ({ chat }) => {
  expect(
    (await chat.patient.send(chat.id, 'ș'.repeat(2000))).message.body,
  ).toHaveLength(2000);
});

chatTest.for([
  ['too_long', 'a'.repeat(2001)],
  ['required', ' \n '],
])('a body is refused as %s', async ([problem, body], { chat }) => {
  expect((await chat.patient.send(chat.id, body)).error.fields).toEqual({
    body: problem,
  });
});

chatTest('the 301st message in a minute is refused', async ({ chat }) => {
  const results = await Promise.all(
    Array.from({ length: 301 }, () => chat.patient.send(chat.id, 'Hello')),
  );
  expect(results.flatMap(({ error }) => error?.code ?? [])).toEqual([
    'too_often',
  ]);
});

describe('reading', () => {
  chatTest('tells the sender', async ({ chat, dentist }) => {
    await chat.patient.send(chat.id, 'Hello');
    const read = chat.patient.next('conversation:read');
    await chat.dentist.markRead(chat.id);
    expect(await read).toMatchObject({ readerId: dentist.id, sequence: 1 });
  });

  chatTest(
    'leaves unread what the reader has not seen yet',
    async ({ chat, dentist }) => {
      await chat.patient.send(chat.id, 'Seen');
      await chat.patient.send(chat.id, 'Still on its way');
      await chat.dentist.markRead(chat.id, 1);
      expect(await unreadOf(dentist, chat)).toBe(1);
    },
  );

  chatTest(
    'does not mark the reader’s own messages',
    async ({ chat, patient }) => {
      await chat.patient.send(chat.id, 'Hello');
      await chat.patient.markRead(chat.id);
      expect(
        (await patient.get(`/conversations/${chat.id}`)).body.lastMessage
          .readAt,
      ).toBeNull();
    },
  );
});

describe('a block', () => {
  chatTest('stops the other party’s messages', async ({ chat, dentist }) => {
    await dentist.put(`/conversations/${chat.id}/block`);
    expect((await chat.patient.send(chat.id, 'Hello')).error.code).toBe(
      'conversation_blocked',
    );
  });

  chatTest(
    'cannot be lifted by the one who is blocked',
    async ({ chat, patient, dentist }) => {
      await dentist.put(`/conversations/${chat.id}/block`);
      expect(
        (await patient.delete(`/conversations/${chat.id}/block`)).body
          .blockedByCounterpart,
      ).toBe(true);
    },
  );

  chatTest(
    'that is lifted lets messages through again',
    async ({ chat, dentist }) => {
      await dentist.put(`/conversations/${chat.id}/block`);
      await dentist.delete(`/conversations/${chat.id}/block`);
      expect((await chat.patient.send(chat.id, 'Hello')).message.body).toBe(
        'Hello',
      );
    },
  );
});

chatTest(
  'a report reaches support without what was written',
  async ({ world, chat, patient, dentist }) => {
    await chat.patient.send(chat.id, 'Something rude');
    await dentist.post(`/conversations/${chat.id}/report`, { reason: 'abuse' });
    const report = (await world.emails()).at(-1);
    expect(report).toMatchObject({
      to: 'support@example.com',
      text: expect.stringContaining(patient.id),
    });
    expect(report.text).not.toContain('rude');
  },
);
