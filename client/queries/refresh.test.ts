import { InfiniteQueryObserver } from '@tanstack/react-query';
import { expect, onTestFinished, test } from 'vitest';
import { createQueryClient } from './queryClient';
import { refresh } from './refresh';

/** A list of one name a page. Each reply tells how `names` stood when it was asked for. */
function openList(names) {
  const queryClient = createQueryClient();
  const list = new InfiniteQueryObserver(queryClient, {
    queryKey: ['names'],
    queryFn: ({ pageParam }) =>
      new Promise(resolve => setImmediate(resolve, names[pageParam])),
    initialPageParam: 0,
    getNextPageParam: (_, pages) => pages.length,
  });
  onTestFinished(list.subscribe(() => {}));
  return {
    queryClient,
    list,
    shown: () => list.getCurrentResult().data?.pages,
  };
}

test('a first fetch that began before the change starts again', async () => {
  const names = ['Ana'];
  const { queryClient, shown } = openList(names);

  names[0] = 'Anca';
  await refresh(queryClient, ['names']);

  expect(shown()).toEqual(['Anca']);
});

test('a next page that is on its way joins the refreshed list', async () => {
  const names = ['Ana', 'Bogdan'];
  const { queryClient, list, shown } = openList(names);
  await expect.poll(shown).toEqual(['Ana']);
  list.fetchNextPage();

  names[0] = 'Anca';
  await refresh(queryClient, ['names']);

  expect(shown()).toEqual(['Anca', 'Bogdan']);
});
