import { expect, test } from 'vitest';
import { sessionExpired, signedOut } from '../state/sessionSlice';
import {
  draftChanged,
  messageQueued,
  outboxSlice,
  userChanged,
} from './outboxSlice';

const andrei = { senderId: 'andrei', conversationId: 'thread' };
const writing = [
  messageQueued({ ...andrei, id: 'first', body: 'Hello' }),
  draftChanged({ ...andrei, text: 'And also' }),
];

function outboxAfter(...actions) {
  return actions.reduce(outboxSlice.reducer, undefined);
}

test('what a user wrote is kept for their return after a sign-in expires', () => {
  expect(
    outboxAfter(...writing, sessionExpired(), userChanged('andrei')),
  ).toMatchObject({
    entries: [{ body: 'Hello' }],
    drafts: [{ text: 'And also' }],
  });
});

test('what a user wrote is dropped when someone else signs in', () => {
  expect(
    outboxAfter(...writing, sessionExpired(), userChanged('sorina')),
  ).toEqual({ entries: [], drafts: [] });
});

test('signing out leaves nothing', () => {
  expect(outboxAfter(...writing, signedOut())).toEqual({
    entries: [],
    drafts: [],
  });
});

test('sending clears the draft of that conversation only', () => {
  const { drafts } = outboxAfter(
    draftChanged({ ...andrei, conversationId: 'other', text: 'Later' }),
    draftChanged({ ...andrei, text: 'Hello' }),
    messageQueued({ ...andrei, id: 'first', body: 'Hello' }),
  );
  expect(drafts).toMatchObject([{ text: 'Later' }]);
});
