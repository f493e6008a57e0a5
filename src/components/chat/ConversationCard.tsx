import { useSummary } from '@molaro/client/chat/conversationWords';
import type { Conversation } from '@molaro/core/api/chat';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/measures';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { Card } from '../common/Card';
import { CounterBadge } from '../common/CounterBadge';
import { Touchable } from '../common/Touchable';

export function ConversationCard({
  conversation,
}: {
  conversation: Conversation;
}) {
  const navigation = useNavigation();
  const { name, text, stamp, hasFailed, spoken } = useSummary(conversation);
  const { id, unread } = conversation;

  return (
    <Touchable
      aria-label={spoken}
      onPress={() => navigation.navigate('Chat', { conversationId: id })}
    >
      <Card style={styles.row}>
        <Avatar name={name} />
        <View style={styles.fill}>
          <View style={styles.line}>
            <AppText
              variant="strong"
              colour="heading"
              numberOfLines={1}
              style={styles.fill}
            >
              {name}
            </AppText>
            <AppText
              variant="caption"
              colour={hasFailed ? 'danger' : 'secondary'}
            >
              {stamp}
            </AppText>
          </View>
          <View style={styles.line}>
            <AppText
              variant={unread > 0 ? 'label' : 'small'}
              colour={unread > 0 ? 'heading' : 'secondary'}
              numberOfLines={1}
              style={styles.fill}
            >
              {text}
            </AppText>
            <CounterBadge count={unread} />
          </View>
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.small },
  fill: { flex: 1 },
});
