import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { CardSkeletons } from './CardSkeletons';
import { ErrorState } from './ErrorState';

interface Props<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'error' | 'refetch'>;
  children(data: Data): ReactNode;
}

/** Skeletons, then the data or the error. Data that has loaded stays readable when a refetch fails. */
export function QueryView<Data>({ query, children }: Props<Data>) {
  if (query.data !== undefined) {
    return children(query.data);
  }
  return query.error ? (
    <ErrorState error={query.error} onRetry={query.refetch} />
  ) : (
    <CardSkeletons />
  );
}
