import { useIsOffline } from '@molaro/client/state/clientState';
import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SettingsRow, SwitchRow } from '../common/SettingsRow';
import { Sheet } from '../common/Sheet';
import { ClinicPicker } from './ClinicPicker';

interface Props {
  date: string;
  showsCalledOff: boolean;
  onShowCalledOff(shows: boolean): void;
  onDate(date: string): void;
  onClose(): void;
}

export function OptionsSheet({
  date,
  showsCalledOff,
  onShowCalledOff,
  onDate,
  onClose,
}: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const [isPickingDate, setIsPickingDate] = useState(false);

  function blockTime() {
    onClose();
    navigation.navigate('BlockTime', { date });
  }

  function goTo(picked: string) {
    onClose();
    onDate(picked);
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
      <SettingsRow
        icon={CalendarSearch}
        label={t('calendar.goToDate')}
        onPress={() => setIsPickingDate(true)}
      />
      <SwitchRow
        icon={CalendarX}
        label={t('calendar.showCalledOff')}
        value={showsCalledOff}
        onChange={onShowCalledOff}
      />
      {isPickingDate && (
        <ClinicPicker
          mode="date"
          value={date}
          onChange={goTo}
          onClose={() => setIsPickingDate(false)}
        />
      )}
    </Sheet>
  );
}
