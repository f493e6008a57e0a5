import { configureStore } from '@reduxjs/toolkit';
import { expect, test } from 'vitest';
import { createQueryClient } from '../queries/queryClient';
import { clientReducers } from '../state/clientState';
import { createSession } from './session';

test("signing out empties a user's cache while it is still known to be theirs", async () => {
  const store = configureStore({ reducer: clientReducers });
  const queryClient = createQueryClient();
  const session = createSession({
    store,
    queryClient,
    socket: { connect() {}, disconnect() {} },
    tokenStore: { async save() {}, async clear() {} },
  });
  await session.begin({ token: 'secret', user: { id: 'ana' } });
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
