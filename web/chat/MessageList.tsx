import { Button } from '@mantine/core';
import { useCounterpartName } from '@molaro/client/chat/conversationWords';
import { useThread } from '@molaro/client/chat/useThread';
import type { Conversation } from '@molaro/core/api/chat';
import { MessageCircle } from 'lucide-react';
import { useEffect, useRef, type UIEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../common/EmptyState';
import { QueryView } from '../common/QueryView';
import classes from './MessageList.module.css';
import { MessageRow } from './MessageRow';

const NEAR_TOP = 400;

export function MessageList({ conversation }: { conversation: Conversation }) {
  const { t } = useTranslation();
  const counterpartName = useCounterpartName(conversation);
  const thread = useThread(conversation);
  const { query, rows, lastQueuedId } = thread;
  const viewport = useRef<HTMLDivElement>(null);

  useEffect(() => {
    if (lastQueuedId) {
      viewport.current?.scrollTo({ top: 0 });
    }
  }, [lastQueuedId]);

  function onScroll({ currentTarget }: UIEvent) {
    // In a reversed column, `scrollTop` is 0 at the end and negative above it.
    const { scrollHeight, clientHeight, scrollTop } = currentTarget;
    if (scrollHeight - clientHeight + scrollTop < NEAR_TOP) {
      thread.onNearTop();
    }
  }

  return (
    <div
      ref={viewport}
      role="log"
      aria-label={t('common.messages')}
      tabIndex={0}
      onScroll={onScroll}
      className={`${classes.viewport} mantine-focus-auto`}
    >
      {rows.length === 0 ? (
        <QueryView query={query}>
          {() => (
            <EmptyState
              icon={MessageCircle}
              title={t('chat.noMessages')}
              hint={thread.emptyHint}
            />
          )}
        </QueryView>
      ) : (
        <div className={classes.rows}>
          {thread.hasEarlier && (
            <Button
              variant="outline"
              size="sm"
              mx="auto"
              loading={query.isFetching}
              onClick={() => query.fetchNextPage()}
              className={classes.earlier}
            >
              {thread.earlierLabel}
            </Button>
          )}
          {rows.map(row => (
            <MessageRow
              key={row.key}
              row={row}
              day={thread.dayAbove(row)}
              counterpartName={counterpartName}
            />
          ))}
        </div>
      )}
    </div>
  );
}
