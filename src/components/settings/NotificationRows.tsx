import { usePreferences } from '@molaro/client/account/profileSettings';
import { useIsOffline } from '@molaro/client/state/clientState';
import type { User } from '@molaro/core/api/accounts';
import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { useTranslation } from 'react-i18next';
import { FailureNotice } from '../common/FailureNotice';
import { SettingsRow, SwitchRow } from '../common/SettingsRow';
import { PushPermissionNotice } from '../notifications/PushPermissionNotice';
import { usePushPermission } from '../notifications/usePushPermission';

export function NotificationRows({ user }: { user: User }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const permission = usePushPermission();
  const { pushEnabled, recallEnabled, change } = usePreferences();

  return (
    <>
      <SwitchRow
        icon={Bell}
        label={t('account.settings.push')}
        value={pushEnabled}
        onChange={isOn => change.mutate({ pushEnabled: isOn })}
        disabled={isOffline}
      />
      {permission.isMissing && (
        <PushPermissionNotice onAnswer={permission.recheck} />
      )}
      <FailureNotice error={change.error} />
      <SmsRow user={user} />
      {user.role === 'patient' && (
        <SwitchRow
          icon={CalendarHeart}
          label={t('account.settings.recall')}
          value={recallEnabled}
          onChange={isOn => change.mutate({ recallEnabled: isOn })}
          disabled={isOffline}
        />
      )}
    </>
  );
}

function SmsRow({ user }: { user: User }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const needsPhone = user.role === 'patient' && !user.phone;
  return (
    <SettingsRow
      icon={MessageSquareText}
      label={t(
        user.dentist
          ? 'account.settings.smsToPatients'
          : 'account.settings.sms',
      )}
      value={t(
        needsPhone ? 'account.settings.addPhone' : 'account.settings.smsOn',
      )}
      onPress={
        needsPhone ? () => navigation.navigate('EditProfile') : undefined
      }
    />
  );
}
