import { blockEdges, useBlockForm } from '@molaro/client/calendar/useBlockForm';
import { MAX_REASON_LENGTH } from '@molaro/core/limits';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import { useTranslation } from 'react-i18next';
import { InTheWaySheet } from '../../components/calendar/InTheWaySheet';
import { PickerField, PickerRow } from '../../components/calendar/PickerField';
import { useShowInCalendar } from '../../components/calendar/useShowInCalendar';
import { Card } from '../../components/common/Card';
import { FormTextField } from '../../components/common/FormTextField';
import { LeaveGuard } from '../../components/common/LeaveGuard';
import { SaveButton } from '../../components/common/SaveButton';
import { ScrollScreen } from '../../components/common/Screen';
import { SwitchRow } from '../../components/common/SettingsRow';
import { useToast } from '../../components/common/Toast';
import type { ScreenProps } from '../../routes/routeList';

export function BlockTimeScreen({
  route,
  navigation,
}: ScreenProps<'BlockTime'>) {
  const { t } = useTranslation();
  const toast = useToast();
  const showInCalendar = useShowInCalendar();
  const { form, edges, isWholeDays, submit, save, inTheWay } = useBlockForm(
    route.params,
    block => {
      toast(t('calendar.block.done'));
      showInCalendar(block);
    },
  );

  function openAppointment(appointmentId: string) {
    save.reset();
    navigation.navigate('DentistAppointment', { appointmentId });
  }

  return (
    <ScrollScreen
      footer={
        <SaveButton
          label={t('calendar.block.action')}
          error={inTheWay ? null : save.error}
          busy={save.isPending}
          onPress={submit}
        />
      }
    >
      <SwitchRow
        icon={CalendarRange}
        label={t('calendar.block.wholeDays')}
        value={isWholeDays}
        onChange={value => form.setValue('isWholeDays', value)}
      />
      <Card>
        {blockEdges.map(edge => {
          const { value, onChange, dateError, timeError } = edges[edge];
          return (
            <PickerRow key={edge}>
              <PickerField
                mode="date"
                label={t(`calendar.block.${edge}.date`)}
                value={value.date}
                error={dateError}
                onChange={date => onChange({ ...value, date })}
              />
              {!isWholeDays && (
                <PickerField
                  mode="time"
                  label={t(`calendar.block.${edge}.time`)}
                  value={value.time}
                  error={timeError}
                  onChange={time => onChange({ ...value, time })}
                />
              )}
            </PickerRow>
          );
        })}
        <FormTextField
          control={form.control}
          name="note"
          label={t('calendar.block.note')}
          hint={t('calendar.noteHint')}
          maxLength={MAX_REASON_LENGTH}
        />
      </Card>
      {inTheWay && (
        <InTheWaySheet
          visits={inTheWay}
          onOpen={openAppointment}
          onClose={save.reset}
        />
      )}
      <LeaveGuard
        hasChanges={Boolean(form.formState.dirtyFields.note)}
        saveStatus={save.status}
      />
    </ScrollScreen>
  );
}
