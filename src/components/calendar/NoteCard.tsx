import { useCalendarWords } from '@molaro/client/calendar/useCalendarWords';
import { useNoteForm } from '@molaro/client/calendar/useNoteForm';
import { useIsOffline } from '@molaro/client/state/clientState';
import type { Appointment } from '@molaro/core/api/appointments';
import { MAX_NOTE_LENGTH } from '@molaro/core/limits';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { FailureNotice } from '../common/FailureNotice';
import { FormTextField } from '../common/FormTextField';
import { GuardedSheet } from '../common/GuardedSheet';
import { InsetNote } from '../common/InsetNote';
import { SettingsRow } from '../common/SettingsRow';
import { useToast } from '../common/Toast';

interface Props {
  appointment: Appointment;
}

export function NoteCard({ appointment }: Props) {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      {appointment.dentistNote ? (
        <Card>
          <InsetNote
            label={t('patients.privateNote')}
            text={appointment.dentistNote}
          />
          <Button
            compact
            variant="outlined"
            icon={NotebookPen}
            label={t('common.edit')}
            onPress={() => setIsEditing(true)}
          />
        </Card>
      ) : (
        <SettingsRow
          icon={NotebookPen}
          label={t('patients.privateNote')}
          hint={t('calendar.noteHint')}
          onPress={() => setIsEditing(true)}
        />
      )}
      {isEditing && (
        <NoteSheet
          appointment={appointment}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}

function NoteSheet({ appointment, onClose }: Props & { onClose(): void }) {
  const { t } = useTranslation();
  const toast = useToast();
  const words = useCalendarWords();
  const isOffline = useIsOffline();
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
      <FailureNotice error={save.error} />
      <Button
        label={t('calendar.saveNote')}
        disabled={isOffline}
        busy={save.isPending}
        onPress={submit}
      />
    </GuardedSheet>
  );
}
