import type { PagedQuery } from '@molaro/client/queries/usePagedQuery';
import type { ReactNode } from 'react';
import { CardSkeletons } from './CardSkeletons';
import { QueryView } from './QueryView';
import { ShowMoreButton } from './ShowMoreButton';

interface Props<Item> {
  query: PagedQuery<Item>;
  empty: ReactNode;
  children(items: Item[]): ReactNode;
}

/** A paged list in each of its states: loading, failed, empty, or its items over "Show more". */
export function PagedView<Item>({ query, empty, children }: Props<Item>) {
  if (query.data?.length === 0) {
    // The last search finding nothing says nothing about the one that is loading.
    return query.isPlaceholderData ? <CardSkeletons /> : empty;
  }
  return (
    <QueryView query={query}>
      {items => (
        <>
          {children(items)}
          <ShowMoreButton query={query} />
        </>
      )}
    </QueryView>
  );
}
