import { Button, Group, Text, VisuallyHidden } from '@mantine/core';
import type { ThreadRow } from '@molaro/client/chat/threadRows';
import { useFailedMessage } from '@molaro/client/chat/unsent';
import { Check, CheckCheck, CircleAlert, Clock } from 'lucide-react';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import classes from './MessageRow.module.css';

const icons = {
  waiting: Clock,
  sent: Check,
  read: CheckCheck,
  failed: CircleAlert,
};

interface Props {
  row: ThreadRow;
  day: string | null;
  counterpartName: string;
}

export const MessageRow = memo(function MessageRow({
  row,
  day,
  counterpartName,
}: Props) {
  const { t } = useTranslation();
  const { messageId, body, time, delivery, refusal } = row;
  const deliveryText = delivery ? t(`chat.delivery.${delivery}`) : undefined;
  const Icon = delivery && icons[delivery];

  return (
    <>
      {day && (
        <Text component="h3" size="xs" c="dimmed" ta="center" mt={4}>
          {day}
        </Text>
      )}
      <article className={classes.bubble} data-delivery={delivery}>
        <VisuallyHidden>
          {delivery ? t('chat.you') : counterpartName}
        </VisuallyHidden>
        <p dir="auto" className={classes.body}>
          {body}
        </p>
        <div className={classes.marks}>
          {time ?? deliveryText}
          {Icon && (
            <Icon
              size={15}
              role="img"
              aria-label={deliveryText}
              aria-hidden={!time}
            />
          )}
        </div>
      </article>
      {refusal && <Refusal messageId={messageId} code={refusal} />}
    </>
  );
});

function Refusal({ messageId, code }: { messageId: string; code: string }) {
  const { t } = useTranslation();
  const { reason, retry, remove } = useFailedMessage(messageId, code);
  return (
    <Group gap="xs" justify="flex-end">
      <Text w="100%" size="xs" c="red" ta="right">
        {reason}
      </Text>
      <Button variant="outline" color="red" size="sm" onClick={remove}>
        {t('common.remove')}
      </Button>
      <Button variant="outline" size="sm" onClick={retry}>
        {t('common.retry')}
      </Button>
    </Group>
  );
}
