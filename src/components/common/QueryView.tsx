import type { ReactNode } from 'react';
import { ErrorState } from './ErrorState';
import { ScrollScreen } from './Screen';
import { Skeletons } from './Skeletons';

interface Props<Data> {
  query: { data: Data | undefined; error: unknown; refetch(): unknown };
  children(data: Data): ReactNode;
}

/** Skeletons, then the content or a failure with a retry. Loaded content outlasts a failed refetch. */
export function QueryView<Data>({
  query,
  compact,
  children,
}: Props<Data> & { compact?: boolean }) {
  if (query.data !== undefined) {
    return children(query.data);
  }
  return query.error ? (
    <ErrorState error={query.error} onRetry={query.refetch} compact={compact} />
  ) : (
    <Skeletons />
  );
}

/** The same, for content that brings its own `Screen`. */
export function QueryScreen<Data>({ query, children }: Props<Data>) {
  const view = <QueryView query={query}>{children}</QueryView>;
  return query.data === undefined ? <ScrollScreen>{view}</ScrollScreen> : view;
}
