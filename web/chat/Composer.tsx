import { ActionIcon, Group, Text, Textarea } from '@mantine/core';
import { useDraft } from '@molaro/client/chat/unsent';
import type { Conversation } from '@molaro/core/api/chat';
import { MAX_MESSAGE_LENGTH } from '@molaro/core/limits';
import { SendHorizontal } from 'lucide-react';
import { useRef, type KeyboardEvent } from 'react';
import { useTranslation } from 'react-i18next';
import classes from './Composer.module.css';

export function Composer({ conversation }: { conversation: Conversation }) {
  const { t } = useTranslation();
  const draft = useDraft(conversation);
  const input = useRef<HTMLTextAreaElement>(null);

  function onKeyDown(event: KeyboardEvent) {
    // While an input method is composing, Enter only settles the word.
    if (
      event.key === 'Enter' &&
      !event.shiftKey &&
      !event.nativeEvent.isComposing
    ) {
      event.preventDefault();
      draft.send();
    }
  }

  function onSendClick() {
    draft.send();
    input.current?.focus();
  }

  return (
    <>
      <Group gap="xs" align="flex-end" wrap="nowrap">
        <Textarea
          ref={input}
          aria-label={t('chat.write')}
          placeholder={t('chat.write')}
          variant="filled"
          radius={22}
          flex={1}
          autosize
          maxRows={6}
          maxLength={MAX_MESSAGE_LENGTH}
          enterKeyHint="send"
          value={draft.text}
          onChange={event => draft.change(event.currentTarget.value)}
          onKeyDown={onKeyDown}
          classNames={{ input: classes.input }}
        />
        <ActionIcon
          variant="filled"
          radius="xl"
          aria-label={t('chat.send')}
          aria-disabled={!draft.canSend}
          onClick={onSendClick}
        >
          <SendHorizontal size={20} />
        </ActionIcon>
      </Group>
      <Text size="xs" c="dimmed" mt={4} px="md">
        {draft.counter ?? t('chat.keysHint')}
      </Text>
    </>
  );
}
