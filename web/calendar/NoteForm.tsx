import { Stack, Textarea } from '@mantine/core';
import type { useNoteForm } from '@molaro/client/calendar/useNoteForm';
import { useErrorText } from '@molaro/client/strings/useErrorText';
import { MAX_NOTE_LENGTH } from '@molaro/core/limits';
import { useTranslation } from 'react-i18next';
import { FailureAlert } from '../common/FailureAlert';
import { SubmitButton } from './SubmitButton';

export function NoteForm({
  form,
  submit,
  save,
}: ReturnType<typeof useNoteForm>) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const { isDirty, errors } = form.formState;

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
    </Stack>
  );
}
