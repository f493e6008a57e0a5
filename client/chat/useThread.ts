import type { Conversation } from '@molaro/core/api/chat';
import { clinicDateOf } from '@molaro/core/clinicTime';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useClient } from '../clientContext';
import { useFormats } from '../formats/useFormats';
import { loadMore, usePagedQuery } from '../queries/usePagedQuery';
import { useNow } from '../useNow';
import { messagesKey } from './messageCache';
import { threadRows, type ThreadRow } from './threadRows';
import { useUnsentMessages } from './unsent';
import { useMarkRead } from './useMarkRead';

/** A conversation's bubbles. While it is on screen, in the foreground, what arrives is marked read. */
export function useThread(conversation: Conversation, isOnScreen = true) {
  const { id, timezone, counterpart, dentistId } = conversation;
  const ownRole = counterpart.id === dentistId ? 'patient' : 'dentist';
  const { api } = useClient();
  const { t } = useTranslation();
  const formats = useFormats();
  const today = clinicDateOf(useNow(), timezone);
  const unsent = useUnsentMessages(conversation);
  const query = usePagedQuery({
    queryKey: messagesKey(id),
    fetchPage: cursor => api.chat.messages(id, cursor),
    enabled: isOnScreen,
  });
  const rows = useMemo(
    () =>
      threadRows({ conversation, messages: query.data ?? [], unsent, today }),
    [conversation, query.data, unsent, today],
  );
  useMarkRead(conversation, query.data ?? [], isOnScreen);

  return {
    query,
    rows,
    emptyHint: t(`chat.noMessagesHint.${ownRole}`),
    /** Also true when only unsent messages are shown, because the others didn't load. */
    hasEarlier: query.hasNextPage || query.data === undefined,
    earlierLabel: t(
      query.isFetchNextPageError ? 'common.retry' : 'chat.earlier',
    ),
    /** Changes each time the user sends a message, which is when a thread scrolls to its end. */
    lastQueuedId: unsent.filter(entry => entry.refusal === null).at(-1)?.id,
    /** The separator above a day's first bubble. */
    dayAbove({ date, isFirstOfDay }: ThreadRow): string | null {
      if (!isFirstOfDay) {
        return null;
      }
      return date === today ? t('formats.today') : formats.day(date, timezone);
    },
    onNearTop: () => loadMore(query),
  };
}
