import { Text } from '@mantine/core';
import type { HoursForm } from '@molaro/client/account/profileForms';
import { useWorkingWeek } from '@molaro/client/account/useWorkingWeek';
import { palette } from '@molaro/client/palette';
import { useTranslation } from 'react-i18next';
import { FormInput } from '../common/FormInput';
import { WorkingDayRow } from './WorkingDayRow';

export function HoursFields({ form }: { form: HoursForm }) {
  const { t } = useTranslation();
  const days = useWorkingWeek(form);
  const ranges = days.flatMap(day => day.ranges);
  return (
    <>
      <FormInput
        control={form.control}
        name="slotMinutes"
        inputMode="numeric"
        label={t('account.hours.slotLength')}
        description={t('account.hours.slotLengthHint')}
        styles={{ wrapper: { width: 120 } }}
      />
      <div>
        {days.map(day => (
          <WorkingDayRow key={day.weekday} day={day} />
        ))}
      </div>
      {ranges.length === 0 && (
        <Text size="sm" p="sm" bdrs="sm" bg={palette.warningTile}>
          {t('account.hours.allClosed')}
        </Text>
      )}
      {ranges.some(range => range.error) && (
        <Text size="sm" c="red">
          {t('account.hours.check')}
        </Text>
      )}
    </>
  );
}
