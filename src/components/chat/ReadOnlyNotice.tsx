import { useSetBlocked } from '@molaro/client/chat/conversations';
import {
  useCounterpartName,
  type ReadOnlyReason,
} from '@molaro/client/chat/conversationWords';
import { useIsOffline } from '@molaro/client/state/clientState';
import type { Conversation } from '@molaro/core/api/chat';
import { useTranslation } from 'react-i18next';
import { Button } from '../common/Button';
import { FailureNotice } from '../common/FailureNotice';
import { Notice } from '../common/Notice';

interface Props {
  conversation: Conversation;
  reason: ReadOnlyReason;
}

/** Takes the composer's place. */
export function ReadOnlyNotice({ conversation, reason }: Props) {
  const { t } = useTranslation();
  const name = useCounterpartName(conversation);
  const setBlocked = useSetBlocked(conversation.id);
  const isOffline = useIsOffline();
  return (
    <>
      <Notice text={t(`chat.readOnly.${reason}`, { name })} />
      <FailureNotice error={setBlocked.error} />
      {reason === 'blockedByMe' && (
        <Button
          variant="outlined"
          label={t('chat.unblock')}
          onPress={() => setBlocked.mutate(false)}
          busy={setBlocked.isPending}
          disabled={isOffline}
        />
      )}
    </>
  );
}
