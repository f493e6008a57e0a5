import { Box, Group, Text } from '@mantine/core';
import { useSummary } from '@molaro/client/chat/conversationWords';
import type { Conversation } from '@molaro/core/api/chat';
import { NavLink } from 'react-router';
import { CountBadge } from '../common/CountBadge';
import { PersonAvatar } from '../common/PersonAvatar';
import { paths } from '../routes/paths';
import classes from './ConversationCard.module.css';

export function ConversationCard({
  conversation,
}: {
  conversation: Conversation;
}) {
  const { name, text, stamp, hasFailed, spoken } = useSummary(conversation);
  const { id, unread } = conversation;
  return (
    <NavLink
      to={paths.conversation(id)}
      aria-label={spoken}
      className={`${classes.card} mantine-focus-auto`}
    >
      <PersonAvatar name={name} size={44} />
      <Box flex={1} miw={0}>
        <Group gap="xs" wrap="nowrap">
          <Text flex={1} fw={600} c="bright" truncate>
            {name}
          </Text>
          <Text size="xs" c={hasFailed ? 'red' : 'dimmed'}>
            {stamp}
          </Text>
        </Group>
        <Group gap="xs" wrap="nowrap">
          <Text
            flex={1}
            size="sm"
            fw={unread > 0 ? 500 : 400}
            c={unread > 0 ? 'bright' : 'dimmed'}
            truncate
          >
            {text}
          </Text>
          <CountBadge count={unread} />
        </Group>
      </Box>
    </NavLink>
  );
}
