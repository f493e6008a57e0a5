import { expect, test } from 'vitest';
import { threadRows } from './threadRows';

const conversation = {
  counterpart: { id: 'ioana' },
  timezone: 'Europe/Bucharest',
};
const sent = fields => ({
  id: 'first',
  senderId: 'andrei',
  sentAt: '2027-01-25T07:00:00Z',
  readAt: null,
  ...fields,
});
const waiting = fields => ({
  id: 'first',
  senderId: 'andrei',
  refusal: null,
  ...fields,
});
const rowsOf = (messages, unsent = []) =>
  threadRows({ conversation, messages, unsent, today: '2027-01-25' });

test('a new day starts at the clinic’s midnight', () => {
  const rows = rowsOf([
    sent({ id: 'third', sentAt: '2027-01-25T07:00:00Z' }),
    sent({ id: 'second', sentAt: '2027-01-24T22:00:00Z' }),
    sent({ id: 'first', sentAt: '2027-01-24T21:59:00Z' }),
  ]);

  expect(rows).toMatchObject([
    { date: '2027-01-24', time: '23:59', isFirstOfDay: true },
    { date: '2027-01-25', time: '00:00', isFirstOfDay: true },
    { date: '2027-01-25', time: '09:00', isFirstOfDay: false },
  ]);
});

test('unsent messages follow the sent ones', () => {
  const rows = rowsOf(
    [sent()],
    [
      waiting({ id: 'second', refusal: 'conversation_blocked' }),
      waiting({ id: 'third' }),
    ],
  );

  expect(rows.map(row => row.delivery)).toEqual(['sent', 'failed', 'waiting']);
});

test('a waiting message that the server already has is shown once, as sent', () => {
  expect(rowsOf([sent()], [waiting()])).toMatchObject([{ delivery: 'sent' }]);
});

test('the other party’s message with the same id does not hide a waiting one', () => {
  expect(rowsOf([sent({ senderId: 'ioana' })], [waiting()])).toMatchObject([
    { delivery: null },
    { delivery: 'waiting' },
  ]);
});
