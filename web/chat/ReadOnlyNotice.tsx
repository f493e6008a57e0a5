import { Button, Group, Text } from '@mantine/core';
import { useSetBlocked } from '@molaro/client/chat/conversations';
import {
  useCounterpartName,
  type ReadOnlyReason,
} from '@molaro/client/chat/conversationWords';
import { useIsOffline } from '@molaro/client/state/clientState';
import type { Conversation } from '@molaro/core/api/chat';
import { Info } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { FailureAlert } from '../common/FailureAlert';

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
      <Group gap="xs" mih={44} pl={4} wrap="nowrap">
        <Info size={20} />
        <Text role="status" size="sm" flex={1}>
          {t(`chat.readOnly.${reason}`, { name })}
        </Text>
        {reason === 'blockedByMe' && (
          <Button
            variant="outline"
            size="sm"
            loading={setBlocked.isPending}
            disabled={isOffline}
            onClick={() => setBlocked.mutate(false)}
          >
            {t('chat.unblock')}
          </Button>
        )}
      </Group>
      <FailureAlert error={setBlocked.error} />
    </>
  );
}
