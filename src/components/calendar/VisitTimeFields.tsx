import { useVisitTimeFields } from '@molaro/client/calendar/useVisitTimeFields';
import { useTranslation } from 'react-i18next';
import { Notice } from '../common/Notice';
import { ChoiceField } from './ChoiceField';
import { DurationStepper } from './DurationStepper';
import { PickerField, PickerRow } from './PickerField';

export function VisitTimeFields({ movedId }: { movedId?: string }) {
  const { t } = useTranslation();
  const { date, time, minutes, durations, freeTimes, warning } =
    useVisitTimeFields(movedId);
  return (
    <>
      <PickerRow>
        <PickerField
          mode="date"
          label={t('common.date')}
          value={date.field.value}
          error={date.fieldState.error}
          onChange={date.field.onChange}
        />
        <PickerField
          mode="time"
          label={t('common.time')}
          value={time.field.value}
          error={time.fieldState.error}
          onChange={time.field.onChange}
        />
      </PickerRow>
      <DurationStepper
        durations={durations}
        minutes={minutes.field.value}
        onChange={minutes.field.onChange}
      />
      {warning !== undefined && <Notice tone="warning" text={warning} />}
      {freeTimes && (
        <ChoiceField
          label={t('calendar.freeTimes')}
          hint={freeTimes.length === 0 ? t('calendar.noFreeTimes') : undefined}
          choices={freeTimes.map(free => ({ value: free, label: free }))}
          selected={time.field.value}
          onSelect={time.field.onChange}
        />
      )}
    </>
  );
}
