import { expect } from 'vitest';
import { atOnce } from '../support/atOnce';
import { unreadOf } from '../support/chatting';
import { ok } from '../support/http';
import { test } from '../support/serverTest';

async function bodies(person, chat, query = '') {
  const { items } = await ok(
    person.get(`/conversations/${chat.id}/messages?${query}`),
  );
  return items.map(message => message.body);
}

test('a message reaches the other party live', async ({ chat }) => {
  const arrived = chat.dentist.next('message:new');
  const { message } = await chat.patient.send(chat.id, 'Bună ziua');
  expect(await arrived).toEqual(message);
});

test('a pair has one conversation, whoever opens it', async ({
  chat,
  patient,
  dentist,
}) => {
  await chat.patient.send(chat.id, 'Hello');
  expect(
    (await dentist.post('/conversations', { patientId: patient.id })).body.id,
  ).toBe(chat.id);
});

test('a dentist does not see a conversation in which nothing was written', async ({
  chat,
  dentist,
}) => {
  expect(
    (await dentist.get('/conversations')).body.items.map(({ id }) => id),
  ).not.toContain(chat.id);
});

test('a message that is sent again is stored and counted once', async ({
  chat,
  dentist,
}) => {
  const first = await chat.patient.send(chat.id, 'Hello', 'same id');
  expect(await chat.patient.send(chat.id, 'Hello', 'same id')).toEqual(first);
  expect(await unreadOf(dentist, chat)).toBe(1);
});

test('a dentist cannot write to a stranger who only opened the conversation', async ({
  chat,
}) => {
  expect((await chat.dentist.send(chat.id, 'Hello')).error.code).toBe(
    'not_found',
  );
});

test('two senders may use the same id', async ({ chat, patient }) => {
  await chat.patient.send(chat.id, 'Question', '1');
  await chat.dentist.send(chat.id, 'Answer', '1');
  expect(await bodies(patient, chat)).toEqual(['Answer', 'Question']);
});

test('messages sent without waiting keep their order', async ({
  chat,
  dentist,
}) => {
  const sent = Array.from({ length: 20 }, (_, index) => `Message ${index}`);
  await Promise.all(sent.map(body => chat.patient.send(chat.id, body)));
  expect(await bodies(dentist, chat)).toEqual(sent.toReversed());
});

test('an older page is not shifted by a new message', async ({
  chat,
  patient,
}) => {
  await Promise.all(
    ['One', 'Two', 'Three'].map(body => chat.patient.send(chat.id, body)),
  );
  const { nextCursor } = await ok(
    patient.get(`/conversations/${chat.id}/messages?limit=2`),
  );
  await chat.patient.send(chat.id, 'Four');
  expect(await bodies(patient, chat, `cursor=${nextCursor}`)).toEqual(['One']);
});

test('a message may have 2,000 characters', async ({ chat }) => {
  expect(
    (await chat.patient.send(chat.id, 'ș'.repeat(2000))).message.body,
  ).toHaveLength(2000);
});

test.for([
  ['too_long', 'a'.repeat(2001)],
  ['required', ' \n '],
])('a body is refused as %s', async ([problem, body], { chat }) => {
  expect((await chat.patient.send(chat.id, body)).error.fields).toEqual({
    body: problem,
  });
});

test('the 301st message in a minute is refused', async ({ chat }) => {
  const results = await atOnce(301, () => chat.patient.send(chat.id, 'Hello'));
  expect(results.flatMap(({ error }) => error?.code ?? [])).toEqual([
    'too_often',
  ]);
});
