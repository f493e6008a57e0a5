import { useCounterpartName } from '@molaro/client/chat/conversationWords';
import type { ThreadRow } from '@molaro/client/chat/threadRows';
import { useThread } from '@molaro/client/chat/useThread';
import type { Conversation } from '@molaro/core/api/chat';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../styles/measures';
import { surfaces } from '../../styles/surfaces';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { QueryView } from '../common/QueryView';
import { MessageRow } from './MessageRow';

/** A reader further up stays where they are when a message arrives; one near the end follows it. */
const KEEP_POSITION = { minIndexForVisible: 0, autoscrollToTopThreshold: 80 };

export function MessageList({ conversation }: { conversation: Conversation }) {
  const { t } = useTranslation();
  const counterpartName = useCounterpartName(conversation);
  const thread = useThread(conversation, useIsFocused());
  const { query, rows, lastQueuedId } = thread;
  const list = useRef<FlatList<ThreadRow>>(null);

  useEffect(() => {
    if (lastQueuedId) {
      list.current?.scrollToOffset({ offset: 0 });
    }
  }, [lastQueuedId]);

  if (rows.length === 0) {
    return (
      <ScrollView contentContainerStyle={surfaces.page}>
        <QueryView query={query}>
          {() => (
            <EmptyState
              drawing="chat"
              title={t('chat.noMessages')}
              hint={thread.emptyHint}
            />
          )}
        </QueryView>
      </ScrollView>
    );
  }

  return (
    <FlatList
      ref={list}
      inverted
      data={[...rows].reverse()}
      renderItem={({ item }) => (
        <MessageRow
          row={item}
          day={thread.dayAbove(item)}
          counterpartName={counterpartName}
        />
      )}
      ListFooterComponent={
        thread.hasEarlier ? (
          <Button
            variant="plain"
            compact
            label={thread.earlierLabel}
            busy={query.isFetching}
            onPress={query.fetchNextPage}
          />
        ) : null
      }
      onEndReached={thread.onNearTop}
      maintainVisibleContentPosition={KEEP_POSITION}
      // Android clips by default, which stops text in an inverted list from being selected.
      removeClippedSubviews={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.medium,
  },
});
