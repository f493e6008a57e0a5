import { useMutation } from '@tanstack/react-query';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useDevice } from '../../services/DeviceProvider';
import { Notice } from '../common/Notice';

export function PushPermissionNotice({ onAnswer }: { onAnswer(): void }) {
  const { t } = useTranslation();
  const { notifications } = useDevice();
  const request = useMutation({
    mutationFn: notifications.requestPermission,
    onSuccess: () => onAnswer(),
  });
  const wasRefused = request.data === false;
  return (
    <Notice
      tone="warning"
      icon={BellOff}
      text={t('notifications.pushOff')}
      action={
        wasRefused
          ? {
              label: t('notifications.openPhoneSettings'),
              onPress: () => Linking.openSettings(),
            }
          : {
              label: t('notifications.allowPush'),
              onPress: () => request.mutate(),
            }
      }
    />
  );
}
