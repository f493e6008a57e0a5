import { Button, Stack } from '@mantine/core';
import type { PagedQuery } from '@molaro/client/queries/usePagedQuery';
import { useTranslation } from 'react-i18next';
import { FailureAlert } from './FailureAlert';

export function ShowMoreButton({ query }: { query: PagedQuery<unknown> }) {
  const { t } = useTranslation();
  if (!query.hasNextPage) {
    return null;
  }
  return (
    <Stack align="center" gap="xs">
      {query.isFetchNextPageError && <FailureAlert error={query.error} />}
      <Button
        variant="outline"
        size="sm"
        // Asking for the next page would cancel a refresh that is under way.
        loading={query.isFetching}
        onClick={() => query.fetchNextPage()}
      >
        {t('common.showMore')}
      </Button>
    </Stack>
  );
}
