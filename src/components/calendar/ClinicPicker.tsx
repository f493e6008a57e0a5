import { useSchedule } from '@molaro/client/calendar/useSchedule';
import { useClient } from '@molaro/client/clientContext';
import { clinicDateOf, clinicTimeOf, instantOf } from '@molaro/core/clinicTime';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../services/DeviceProvider';

export interface ClinicPickerProps {
  mode: 'date' | 'time';
  /** A clinic date or time, by `mode`. An empty time opens on the present hour. */
  value: string;
  onChange(value: string): void;
}

/** The phone's own picker, on the clinic's clock. */
export function ClinicPicker({
  mode,
  value,
  onChange,
  onClose,
}: ClinicPickerProps & { onClose(): void }) {
  const { t, i18n } = useTranslation();
  const { DateTimePicker } = useDevice();
  const { timezone } = useSchedule();
  const now = useClient().clock.now();
  const presentHour = `${clinicTimeOf(now, timezone).slice(0, 2)}:00`;
  const shown =
    mode === 'date'
      ? instantOf(value, '12:00', timezone)
      : instantOf(clinicDateOf(now, timezone), value || presentHour, timezone);
  const read = mode === 'date' ? clinicDateOf : clinicTimeOf;

  return (
    <DateTimePicker
      mode={mode}
      value={new Date(shown)}
      timeZoneName={timezone}
      minuteInterval={5}
      language={i18n.language}
      confirmLabel={t('common.done')}
      cancelLabel={t('common.cancel')}
      onConfirm={picked => {
        onClose();
        onChange(read(picked, timezone));
      }}
      onCancel={onClose}
    />
  );
}
