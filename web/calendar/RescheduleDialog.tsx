import { Text } from '@mantine/core';
import { useCalendarWords } from '@molaro/client/calendar/useCalendarWords';
import { useRescheduleForm } from '@molaro/client/calendar/useRescheduleForm';
import type { Appointment } from '@molaro/core/api/appointments';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Form } from '../common/Form';
import { FormDialog } from '../common/FormDialog';
import { SubmitButton } from '../common/SubmitButton';
import { useToasts } from '../common/useToasts';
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
      <Form onSubmit={submit}>
        <Text fw={500} c="bright">
          {words.visit(appointment)}
        </Text>
        <FormProvider {...form}>
          <VisitTimeFields movedId={appointment.id} />
        </FormProvider>
        <Text size="sm" c="dimmed">
          {words.moveNotice(appointment)}
        </Text>
        <SubmitButton
          disabled={!form.formState.isDirty}
          submission={save}
          ml="auto"
        >
          {t('calendar.move.confirm')}
        </SubmitButton>
      </Form>
    </FormDialog>
  );
}
