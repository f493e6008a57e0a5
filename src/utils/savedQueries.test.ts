import { createQueryClient } from '@molaro/client/queries/queryClient';
import { clientReducers } from '@molaro/client/state/clientState';
import { signedIn } from '@molaro/client/state/sessionSlice';
import { configureStore } from '@reduxjs/toolkit';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';
import { savedQueryOptions } from './savedQueries';

let saved;
let queryClient;

const storage = {
  getItem: () => saved,
  setItem: (_, value) => (saved = value),
  removeItem: () => (saved = undefined),
};

beforeEach(() => {
  queryClient = createQueryClient();
});

function optionsFor(id) {
  const store = configureStore({ reducer: clientReducers });
  store.dispatch(signedIn({ id }));
  return savedQueryOptions(storage, store);
}

async function saveAndRestore(readerId = 'andrei') {
  await persistQueryClientSave({ queryClient, ...optionsFor('andrei') });
  const restored = createQueryClient();
  await persistQueryClientRestore({
    queryClient: restored,
    ...optionsFor(readerId),
  });
  return restored;
}

test('only the first page of a list is saved', async () => {
  queryClient.setQueryData(['appointments'], {
    pages: ['first', 'second'],
    pageParams: ['', 'next'],
  });

  const restored = await saveAndRestore();

  expect(restored.getQueryData(['appointments'])).toEqual({
    pages: ['first'],
    pageParams: [''],
  });
});

test('a list whose last refetch failed is saved without the failure', async () => {
  queryClient.setQueryData(['family'], ['Ilinca']);
  await queryClient.prefetchQuery({
    queryKey: ['family'],
    queryFn: () => Promise.reject(new Error('Offline')),
  });

  const restored = await saveAndRestore();

  expect(restored.getQueryState(['family'])).toMatchObject({
    data: ['Ilinca'],
    status: 'success',
    error: null,
  });
});

test('one user’s lists are not restored for another', async () => {
  queryClient.setQueryData(['family'], ['Ilinca']);

  const restored = await saveAndRestore('sorina');

  expect(restored.getQueryData(['family'])).toBeUndefined();
});

describe('after hundreds of searches', () => {
  beforeEach(() => {
    for (let search = 0; search < 300; search += 1) {
      queryClient.setQueryData(['dentists', search], 'ș'.repeat(10_000), {
        updatedAt: 1000 + search,
      });
    }
  });

  test('the saved entry stays well under 2 MB', async () => {
    await saveAndRestore();

    expect(Buffer.byteLength(saved)).toBeLessThan(1_000_000);
  });

  test('appointments that were loaded long before are still saved', async () => {
    queryClient.setQueryData(['appointments'], 'a'.repeat(50_000), {
      updatedAt: 1,
    });

    const restored = await saveAndRestore();

    expect(restored.getQueryData(['appointments'])).toHaveLength(50_000);
  });
});
