import { Button, Group, NativeSelect, Stack, TextInput } from '@mantine/core';
import {
  useNewAppointmentForm,
  type AppointmentDraft,
} from '@molaro/client/calendar/useNewAppointmentForm';
import { useErrorText } from '@molaro/client/strings/useErrorText';
import type { Appointment } from '@molaro/core/api/appointments';
import { MAX_REASON_LENGTH } from '@molaro/core/limits';
import { Ban } from 'lucide-react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FailureAlert } from '../common/FailureAlert';
import { FormDialog } from '../common/FormDialog';
import { SubmitButton } from '../common/SubmitButton';
import { useToasts } from '../common/useToasts';
import { PatientFields } from './PatientFields';
import { VisitTimeFields } from './VisitTimeFields';

interface Props {
  draft: AppointmentDraft;
  onBooked(appointment: Appointment): void;
  onBlockInstead?(): void;
  onClose(): void;
}

export function NewAppointmentDialog({
  draft,
  onBooked,
  onBlockInstead,
  onClose,
}: Props) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const toasts = useToasts();
  const booking = useNewAppointmentForm(draft, appointment => {
    toasts.showSuccess(t('calendar.booked'));
    onBooked(appointment);
  });
  const { form, visitTypes, save } = booking;
  const { isDirty, errors } = form.formState;

  return (
    <FormDialog
      title={t('calendar.newAppointment')}
      hasChanges={isDirty}
      onClose={onClose}
    >
      <form noValidate onSubmit={booking.submit}>
        <Stack gap="sm">
          <PatientFields booking={booking} />
          {visitTypes.length > 0 && (
            <NativeSelect
              label={t('calendar.visitType')}
              data={[
                { value: '', label: t('calendar.noVisitType') },
                ...visitTypes.map(({ id, name }) => ({
                  value: id,
                  label: name,
                })),
              ]}
              value={booking.visitTypeId ?? ''}
              onChange={({ target }) =>
                booking.chooseVisitType(target.value || null)
              }
            />
          )}
          <FormProvider {...form}>
            <VisitTimeFields />
          </FormProvider>
          <TextInput
            label={t('calendar.reason')}
            placeholder={t('calendar.reasonHint')}
            autoComplete="off"
            maxLength={MAX_REASON_LENGTH}
            error={errorText.ofField(errors.reason)}
            {...form.register('reason')}
          />
          <FailureAlert error={save.error} />
          <Group gap="xs" mt="xs">
            {draft.time && (
              <Button
                variant="subtle"
                size="sm"
                px="xs"
                leftSection={<Ban size={18} />}
                onClick={onBlockInstead}
              >
                {t('calendar.block.instead')}
              </Button>
            )}
            <SubmitButton submission={{ isPending: save.isPending }} ml="auto">
              {t('calendar.book')}
            </SubmitButton>
          </Group>
        </Stack>
      </form>
    </FormDialog>
  );
}
