import { useCounters } from '@molaro/client/queries/counters';
import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CounterBadge } from './CounterBadge';
import { IconButton } from './IconButton';

export function NotificationBell() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useCounters().notifications;
  const name = t('common.notifications');
  return (
    <View>
      <IconButton
        icon={Bell}
        label={count > 0 ? t('common.withNew', { name, count }) : name}
        onPress={() => navigation.navigate('Notifications')}
      />
      <CounterBadge count={count} colour="action" style={styles.badge} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', top: 0, right: 0 },
});
