import type { ThreadRow } from '@molaro/client/chat/threadRows';
import { useFailedMessage } from '@molaro/client/chat/unsent';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/measures';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { MessageBubble } from './MessageBubble';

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
  return (
    <View style={styles.row}>
      {day !== null && (
        <AppText
          role="heading"
          variant="caption"
          colour="secondary"
          centred
          style={styles.day}
        >
          {day}
        </AppText>
      )}
      <MessageBubble row={row} counterpartName={counterpartName} />
      {row.refusal !== null && (
        <Refusal messageId={row.messageId} code={row.refusal} />
      )}
    </View>
  );
});

function Refusal({ messageId, code }: { messageId: string; code: string }) {
  const { t } = useTranslation();
  const { reason, retry, remove } = useFailedMessage(messageId, code);
  return (
    <>
      <AppText
        role="alert"
        variant="caption"
        colour="dangerText"
        style={styles.reason}
      >
        {reason}
      </AppText>
      <View style={styles.actions}>
        <Button
          variant="dangerOutlined"
          compact
          label={t('common.remove')}
          onPress={remove}
        />
        <Button
          variant="outlined"
          compact
          label={t('common.retry')}
          onPress={retry}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.tiny, gap: spacing.tiny },
  day: { paddingVertical: spacing.tiny },
  reason: { textAlign: 'right' },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: spacing.small,
  },
});
