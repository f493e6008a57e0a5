import { ActionIcon, Card, Group, Title } from '@mantine/core';
import {
  readOnlyReasonOf,
  useCounterpartName,
} from '@molaro/client/chat/conversationWords';
import type { Conversation } from '@molaro/core/api/chat';
import { ArrowLeft } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { PersonAvatar } from '../common/PersonAvatar';
import { paths } from '../routes/paths';
import { Composer } from './Composer';
import { MessageList } from './MessageList';
import { OptionsMenu } from './OptionsMenu';
import { ReadOnlyNotice } from './ReadOnlyNotice';

export function ThreadPanel({ conversation }: { conversation: Conversation }) {
  const { t } = useTranslation();
  const name = useCounterpartName(conversation);
  const readOnlyReason = readOnlyReasonOf(conversation);
  return (
    <Card component="section" aria-label={name} flex={1} padding="sm">
      <Group gap="sm" wrap="nowrap">
        <ActionIcon
          component={Link}
          to={paths.messages}
          aria-label={t('common.back')}
          hiddenFrom="sm"
        >
          <ArrowLeft />
        </ActionIcon>
        <PersonAvatar name={name} size={44} />
        <Title order={2} flex={1} lineClamp={1}>
          {name}
        </Title>
        <OptionsMenu conversation={conversation} />
      </Group>
      <MessageList conversation={conversation} />
      {readOnlyReason ? (
        <ReadOnlyNotice conversation={conversation} reason={readOnlyReason} />
      ) : (
        <Composer conversation={conversation} />
      )}
    </Card>
  );
}
