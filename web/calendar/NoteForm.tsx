import { Stack, Textarea } from '@mantine/core';
import type { useNoteForm } from '@molaro/client/calendar/useNoteForm';
import { useErrorText } from '@molaro/client/strings/useErrorText';
import { MAX_NOTE_LENGTH } from '@molaro/core/limits';
import { useTranslation } from 'react-i18next';
import { SubmitButton } from '../common/SubmitButton';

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
      <SubmitButton size="sm" disabled={!isDirty} submission={save} ml="auto">
        {t('calendar.saveNote')}
      </SubmitButton>
    </Stack>
  );
}
