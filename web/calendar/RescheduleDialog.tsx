import { Stack, Text } from '@mantine/core';
import { useCalendarWords } from '@molaro/client/calendar/useCalendarWords';
import { useRescheduleForm } from '@molaro/client/calendar/useRescheduleForm';
import type { Appointment } from '@molaro/core/api/appointments';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FailureAlert } from '../common/FailureAlert';
import { useToasts } from '../common/useToasts';
import { FormDialog } from './FormDialog';
import { SubmitButton } from './SubmitButton';
import { VisitTimeFields } from './VisitTimeFields';

interface Props {
  appointment: Appointment;
  onMoved(appointment: Appointment): void;
  onClose(): void;
}

export function RescheduleDialog({ appointment, onMoved, onClose }: Props) {
  const { t } = useTranslation();
  const words = useCalendarWords();
  const toasts = useToasts();
  const { form, submit, save } = useRescheduleForm(appointment, moved => {
    toasts.showSuccess(t('calendar.move.done'));
    onMoved(moved);
    onClose();
  });

  return (
    <FormDialog title={t('calendar.changeTime')} onClose={onClose}>
      <form noValidate onSubmit={submit}>
        <Stack>
          <Text fw={500} c="bright">
            {words.visit(appointment)}
          </Text>
          <FormProvider {...form}>
            <VisitTimeFields movedId={appointment.id} />
          </FormProvider>
          <Text size="sm" c="dimmed">
            {words.moveNotice(appointment)}
          </Text>
          <FailureAlert error={save.error} />
          <SubmitButton
            disabled={!form.formState.isDirty}
            loading={save.isPending}
          >
            {t('calendar.move.confirm')}
          </SubmitButton>
        </Stack>
      </form>
    </FormDialog>
  );
}
