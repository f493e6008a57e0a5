import type { HoursForm } from '@molaro/client/account/profileForms';
import { useWorkingWeek } from '@molaro/client/account/useWorkingWeek';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '../common/Card';
import { FormTextField } from '../common/FormTextField';
import { Notice } from '../common/Notice';
import { WorkingDayCard } from './WorkingDayCard';

export function HoursCards({ form }: { form: HoursForm }) {
  const { t } = useTranslation();
  const days = useWorkingWeek(form);
  return (
    <>
      <Card>
        <FormTextField
          control={form.control}
          name="slotMinutes"
          label={t('account.hours.slotLength')}
          hint={t('account.hours.slotLengthHint')}
          inputMode="numeric"
          maxLength={3}
        />
      </Card>
      {days.map(day => (
        <WorkingDayCard key={day.weekday} day={day} />
      ))}
      {!days.some(day => day.isOpen) && (
        <Notice tone="warning" text={t('account.hours.allClosed')} />
      )}
    </>
  );
}

/** Goes beside the Save button, since the hours at fault may have scrolled out of sight. */
export function HoursProblemNotice({ form }: { form: HoursForm }) {
  const { t } = useTranslation();
  const { errors } = useFormState({ control: form.control });
  const hasProblem = Boolean(errors.slotMinutes ?? errors.workingHours);
  return hasProblem && <Notice tone="danger" text={t('account.hours.check')} />;
}
