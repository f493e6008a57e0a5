import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../services/DeviceProvider';
import { Notice } from '../common/Notice';

const EXPLANATIONS = {
  denied: 'booking.locationDenied',
  timedOut: 'booking.locationTimedOut',
  unavailable: 'booking.locationUnavailable',
} as const;

interface Props {
  failure: keyof typeof EXPLANATIONS;
  onRetry(): void;
}

export function LocationNotice({ failure, onRetry }: Props) {
  const { t } = useTranslation();
  const { location } = useDevice();
  return (
    <Notice
      tone="warning"
      icon={MapPinOff}
      text={t(EXPLANATIONS[failure])}
      action={
        failure === 'denied'
          ? {
              label: t('booking.openSettings'),
              onPress: () => location.openSettings(),
            }
          : { label: t('common.retry'), onPress: onRetry }
      }
    />
  );
}
