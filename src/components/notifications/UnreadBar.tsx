import { useMarkAllNotificationsRead } from '@molaro/client/notifications/notificationList';
import { useIsOffline } from '@molaro/client/state/clientState';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { FailureNotice } from '../common/FailureNotice';

export function UnreadBar({ count }: { count: number }) {
  const { t } = useTranslation();
  const markAllRead = useMarkAllNotificationsRead();
  const isOffline = useIsOffline();
  return (
    <>
      <View style={styles.bar}>
        <AppText variant="strong" colour="heading">
          {t('notifications.unreadCount', { count })}
        </AppText>
        <Button
          variant="plain"
          compact
          icon={CheckCheck}
          label={t('notifications.markAllRead')}
          onPress={markAllRead.mutate}
          busy={markAllRead.isPending}
          disabled={isOffline}
        />
      </View>
      <FailureNotice error={markAllRead.error} />
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
