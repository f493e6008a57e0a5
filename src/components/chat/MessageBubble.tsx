import type { ThreadRow } from '@molaro/client/chat/threadRows';
import { palette } from '@molaro/client/palette';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/measures';
import { AppText } from '../common/AppText';

const own = {
  fill: palette.action,
  text: 'onAction',
  mark: 'onAction',
} as const;

const looks = {
  received: { fill: palette.card, text: 'body', mark: 'secondary', icon: null },
  waiting: { ...own, icon: Clock },
  sent: { ...own, icon: Check },
  read: { ...own, icon: CheckCheck },
  failed: {
    fill: palette.dangerTile,
    text: 'body',
    mark: 'dangerText',
    icon: CircleAlert,
  },
} as const;

interface Props {
  row: ThreadRow;
  counterpartName: string;
}

export function MessageBubble({
  row: { body, time, delivery },
  counterpartName,
}: Props) {
  const { t } = useTranslation();
  const { fill, text, mark, icon: Icon } = looks[delivery ?? 'received'];
  const sender = delivery ? t('chat.you') : counterpartName;
  const deliveryText = delivery && t(`chat.delivery.${delivery}`);

  return (
    <View
      accessible
      aria-label={[`${sender}: ${body}`, time, deliveryText]
        .filter(Boolean)
        .join(', ')}
      style={[styles.bubble, delivery && styles.own, { backgroundColor: fill }]}
    >
      <AppText selectable colour={text}>
        {body}
      </AppText>
      <View style={styles.marks}>
        <AppText variant="caption" colour={mark}>
          {time ?? deliveryText}
        </AppText>
        {Icon && <Icon size={15} color={palette[mark]} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '80%',
    alignSelf: 'flex-start',
    paddingHorizontal: spacing.medium,
    paddingVertical: spacing.small,
    borderRadius: 15,
  },
  own: { alignSelf: 'flex-end' },
  marks: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-end',
    gap: spacing.tiny,
  },
});
