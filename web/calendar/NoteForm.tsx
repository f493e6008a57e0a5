import { Stack, Textarea } from '@mantine/core';
import { useNoteForm } from '@molaro/client/calendar/useNoteForm';
import { useErrorText } from '@molaro/client/strings/useErrorText';
import type { Appointment } from '@molaro/core/api/appointments';
import { MAX_NOTE_LENGTH } from '@molaro/core/limits';
import { useTranslation } from 'react-i18next';
import { useBlocker } from 'react-router';
import { FailureAlert } from '../common/FailureAlert';
import { useToasts } from '../common/useToasts';
import { DiscardDialog } from '../settings/DiscardDialog';
import { SubmitButton } from './SubmitButton';

export function NoteForm({ appointment }: { appointment: Appointment }) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const toasts = useToasts();
  const { form, submit, save } = useNoteForm(appointment, () =>
    toasts.showSuccess(t('calendar.noteSaved')),
  );
  const { isDirty, errors } = form.formState;
  // The open appointment is part of the address, so this also holds back closing its dialog.
  const blocker = useBlocker(
    ({ nextLocation }) =>
      isDirty && !nextLocation.search.includes(appointment.id),
  );

  return (
    <Stack component="form" gap="xs" onSubmit={submit}>
      <Textarea
        label={t('patients.privateNote')}
        placeholder={t('calendar.noteHint')}
        autosize
        minRows={2}
        maxRows={8}
        maxLength={MAX_NOTE_LENGTH}
        error={errorText.ofField(errors.dentistNote)}
        {...form.register('dentistNote')}
      />
      <FailureAlert error={save.error} />
      <SubmitButton size="sm" disabled={!isDirty} loading={save.isPending}>
        {t('calendar.saveNote')}
      </SubmitButton>
      {blocker.state === 'blocked' && (
        <DiscardDialog onKeep={blocker.reset} onDiscard={blocker.proceed} />
      )}
    </Stack>
  );
}
