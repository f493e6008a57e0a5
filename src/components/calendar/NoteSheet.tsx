import { useCalendarWords } from '@molaro/client/calendar/useCalendarWords';
import { useNoteForm } from '@molaro/client/calendar/useNoteForm';
import type { Appointment } from '@molaro/core/api/appointments';
import { MAX_NOTE_LENGTH } from '@molaro/core/limits';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../common/FormTextField';
import { GuardedSheet } from '../common/GuardedSheet';
import { SaveButton } from '../common/SaveButton';
import { useToast } from '../common/Toast';

interface Props {
  appointment: Appointment;
  onClose(): void;
}

export function NoteSheet({ appointment, onClose }: Props) {
  const { t } = useTranslation();
  const toast = useToast();
  const words = useCalendarWords();
  const { form, submit, save } = useNoteForm(appointment, () => {
    toast(t('calendar.noteSaved'));
    onClose();
  });

  return (
    <GuardedSheet
      title={words.name(appointment.patient)}
      hasChanges={form.formState.isDirty}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="dentistNote"
        label={t('patients.privateNote')}
        hint={t('calendar.noteHint')}
        maxLength={MAX_NOTE_LENGTH}
        multiline
        autoFocus
      />
      <SaveButton
        label={t('calendar.saveNote')}
        error={save.error}
        busy={save.isPending}
        onPress={submit}
      />
    </GuardedSheet>
  );
}
