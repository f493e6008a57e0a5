import { configureStore } from '@reduxjs/toolkit';
import { expect, test } from 'vitest';
import { draftChanged } from '../chat/outboxSlice';
import { createQueryClient } from '../queries/queryClient';
import { clientReducers } from '../state/clientState';
import { userLoaded } from '../state/sessionSlice';
import { createSession } from './session';

async function signInAna() {
  const store = configureStore({ reducer: clientReducers });
  const queryClient = createQueryClient();
  const session = createSession({
    store,
    queryClient,
    socket: { connect() {}, disconnect() {} },
    tokenStore: {
      read: async () => 'saved',
      async save() {},
      async clear() {},
    },
  });
  await session.begin({ token: 'secret', user: { id: 'ana' } });
  return { store, queryClient, session };
}

test("signing out empties a user's cache while it is still known to be theirs", async () => {
  const { store, queryClient, session } = await signInAna();
  queryClient.setQueryData(['appointments'], ['toothache']);
  const ownersAtEachChange = [];
  queryClient
    .getQueryCache()
    .subscribe(() =>
      ownersAtEachChange.push(store.getState().session.user?.id),
    );

  await session.end();

  expect(ownersAtEachChange).toEqual(['ana']);
});

test("a user's drafts are dropped when a saved token turns out to be someone else's", async () => {
  const { store, session } = await signInAna();
  store.dispatch(
    draftChanged({ senderId: 'ana', conversationId: 'thread', text: 'Hello' }),
  );
  await session.expire();

  await session.restore();
  store.dispatch(userLoaded({ id: 'bogdan' }));

  expect(store.getState().outbox.drafts).toEqual([]);
});
