import { useClient } from '@molaro/client/clientContext';
import { followPushes } from '@molaro/client/notifications/alerts';
import { useUser } from '@molaro/client/state/clientState';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../services/DeviceProvider';
import { useDeviceRegistration } from './useDeviceRegistration';
import { useOpenNotification } from './useOpenNotification';

/** Joins the server's pushes to the phone's notifications. Mount it after the navigator, which taps need. */
export function PushBridge() {
  const { notifications, crashReports } = useDevice();
  const isSetUp = Boolean(useUser()?.role);

  useEffect(() => {
    if (!isSetUp) {
      notifications.clear().catch(crashReports.report);
    }
  }, [isSetUp, notifications, crashReports]);

  return isSetUp ? <PushListener /> : null;
}

function PushListener() {
  const { t } = useTranslation();
  const client = useClient();
  const { notifications, crashReports } = useDevice();
  const openNotification = useOpenNotification();
  useDeviceRegistration();

  useEffect(() => {
    notifications
      .createChannels({
        appointments: t('common.appointments'),
        messages: t('common.messages'),
      })
      .catch(crashReports.report);
  }, [notifications, crashReports, t]);

  useEffect(
    () => followPushes(client, notifications.display),
    [client, notifications],
  );

  useEffect(
    () => notifications.onTap(openNotification),
    [notifications, openNotification],
  );

  return null;
}
