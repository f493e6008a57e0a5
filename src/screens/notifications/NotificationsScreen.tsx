import { useNotifications } from '@molaro/client/notifications/notificationList';
import { useCounters } from '@molaro/client/queries/counters';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/common/EmptyState';
import { PagedList } from '../../components/common/PagedList';
import { Screen } from '../../components/common/Screen';
import { NotificationCard } from '../../components/notifications/NotificationCard';
import { PushPermissionNotice } from '../../components/notifications/PushPermissionNotice';
import { UnreadBar } from '../../components/notifications/UnreadBar';
import { useOpenNotification } from '../../components/notifications/useOpenNotification';
import { usePushPermission } from '../../components/notifications/usePushPermission';
import { useHomeAction } from '../../routes/useHomeAction';

export function NotificationsScreen() {
  const { t } = useTranslation();
  const notifications = useNotifications();
  const unread = useCounters().notifications;
  const permission = usePushPermission();
  const open = useOpenNotification();
  const { role, action } = useHomeAction();

  const header = (
    <>
      {permission.isMissing && (
        <PushPermissionNotice onAnswer={permission.recheck} />
      )}
      {unread > 0 && <UnreadBar count={unread} />}
    </>
  );

  return (
    <Screen>
      <PagedList
        query={notifications}
        header={permission.isMissing || unread > 0 ? header : null}
        renderItem={notification => (
          <NotificationCard
            notification={notification}
            onPress={() =>
              open({ ...notification, notificationId: notification.id })
            }
          />
        )}
        empty={
          <EmptyState
            drawing="bell"
            title={t('notifications.empty')}
            hint={t(`notifications.emptyHint.${role}`)}
            action={action}
          />
        }
      />
    </Screen>
  );
}
