import { useIsOffline } from '@molaro/client/state/clientState';
import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useTranslation } from 'react-i18next';
import { SettingsRow, SwitchRow } from '../common/SettingsRow';
import { Sheet } from '../common/Sheet';

interface Props {
  date: string;
  showsCalledOff: boolean;
  onShowCalledOff(shows: boolean): void;
  onClose(): void;
}

export function OptionsSheet({
  date,
  showsCalledOff,
  onShowCalledOff,
  onClose,
}: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();

  function blockTime() {
    onClose();
    navigation.navigate('BlockTime', { date });
  }

  return (
    <Sheet visible title={t('calendar.options')} onClose={onClose}>
      <SettingsRow
        icon={Ban}
        label={t('calendar.block.action')}
        {...(isOffline
          ? { value: t('common.offline') }
          : { onPress: blockTime })}
      />
      <SwitchRow
        icon={CalendarX}
        label={t('calendar.showCalledOff')}
        value={showsCalledOff}
        onChange={onShowCalledOff}
      />
    </Sheet>
  );
}
