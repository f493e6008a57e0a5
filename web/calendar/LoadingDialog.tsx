import type { UseQueryResult } from '@tanstack/react-query';
import { FormDialog } from '../common/FormDialog';
import { QueryView } from '../common/QueryView';

interface Props {
  title: string;
  query: UseQueryResult;
  onClose(): void;
}

/** Stands in for a dialog whose record is still loading, or has failed to. */
export function LoadingDialog({ query, ...dialog }: Props) {
  return (
    <FormDialog {...dialog}>
      <QueryView query={query}>{() => null}</QueryView>
    </FormDialog>
  );
}
