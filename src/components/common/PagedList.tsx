import { failedWith } from '@molaro/client/connection/ApiError';
import { palette } from '@molaro/client/palette';
import {
  loadMore,
  type PagedQuery,
} from '@molaro/client/queries/usePagedQuery';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActivityIndicator,
  FlatList,
  RefreshControl,
  StyleSheet,
  View,
} from 'react-native';
import { spacing } from '../../styles/measures';
import { surfaces } from '../../styles/surfaces';
import { Button } from './Button';
import { FailureNotice } from './FailureNotice';
import { QueryView } from './QueryView';

interface Props<Item> {
  query: PagedQuery<Item>;
  renderItem(item: Item): ReactElement;
  empty: ReactElement;
  /** Scrolls with the list, above its first item. */
  header?: ReactElement | null;
}

export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  empty,
  header,
}: Props<Item>) {
  const [isPulled, setIsPulled] = useState(false);
  // The banner already tells of being offline.
  const isOutdated =
    query.isRefetchError && !failedWith(query.error, 'offline');

  async function refresh() {
    setIsPulled(true);
    await query.refetch();
    setIsPulled(false);
  }

  return (
    <FlatList
      data={query.data}
      keyExtractor={item => item.id}
      renderItem={({ item }) => renderItem(item)}
      ListHeaderComponent={
        header || isOutdated ? (
          <View style={styles.header}>
            {isOutdated && <FailureNotice error={query.error} />}
            {header}
          </View>
        ) : null
      }
      ListEmptyComponent={<QueryView query={query}>{() => empty}</QueryView>}
      ListFooterComponent={
        query.hasNextPage ? <NextPage query={query} /> : null
      }
      onEndReached={() => loadMore(query)}
      refreshControl={
        <RefreshControl
          refreshing={isPulled}
          onRefresh={refresh}
          colors={[palette.action]}
          tintColor={palette.action}
        />
      }
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={surfaces.page}
    />
  );
}

function NextPage<Item>({ query }: { query: PagedQuery<Item> }) {
  const { t } = useTranslation();
  // During a refetch too, which asking for the next page would cancel.
  return query.isFetching ? (
    <ActivityIndicator
      aria-label={t('common.loading')}
      color={palette.action}
    />
  ) : (
    <Button
      variant="plain"
      label={t(query.isFetchNextPageError ? 'common.retry' : 'common.showMore')}
      onPress={query.fetchNextPage}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.medium },
});
