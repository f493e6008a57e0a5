import { usePracticeOptions } from '@molaro/client/account/profileSettings';
import { useIsOffline } from '@molaro/client/state/clientState';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/common/Card';
import { ChipRow } from '../../components/common/ChipRow';
import { FailureNotice } from '../../components/common/FailureNotice';
import { Field } from '../../components/common/Field';
import { PillChip } from '../../components/common/PillChip';
import { ScrollScreen } from '../../components/common/Screen';
import { SwitchRow } from '../../components/common/SettingsRow';

export function PracticeOptionsScreen() {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { offersEarlierTimes, recallChoices, change } = usePracticeOptions();

  return (
    <ScrollScreen>
      <SwitchRow
        icon={CalendarClock}
        label={t('account.practice.earlier')}
        hint={t('account.practice.earlierHint')}
        value={offersEarlierTimes}
        onChange={isOn => change.mutate({ offersEarlierTimes: isOn })}
        disabled={isOffline}
      />
      <Card>
        <Field
          label={t('account.practice.recall')}
          hint={t('account.practice.recallHint')}
        >
          <ChipRow>
            {recallChoices.map(({ label, isChosen, choose }) => (
              <PillChip
                key={label}
                label={label}
                selected={isChosen}
                onPress={choose}
                disabled={isOffline}
              />
            ))}
          </ChipRow>
        </Field>
      </Card>
      <FailureNotice error={change.error} />
    </ScrollScreen>
  );
}
