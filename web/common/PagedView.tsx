import type { PagedQuery } from '@molaro/client/queries/usePagedQuery';
import type { ReactNode } from 'react';
import { QueryView } from './QueryView';
import { ShowMoreButton } from './ShowMoreButton';

interface Props<Item> {
  query: PagedQuery<Item>;
  empty: ReactNode;
  children(items: Item[]): ReactNode;
}

/** A paged list in each of its states: loading, failed, empty, or its items over "Show more". */
export function PagedView<Item>({ query, empty, children }: Props<Item>) {
  return (
    <QueryView query={query}>
      {items =>
        items.length === 0 ? (
          empty
        ) : (
          <>
            {children(items)}
            <ShowMoreButton query={query} />
          </>
        )
      }
    </QueryView>
  );
}
