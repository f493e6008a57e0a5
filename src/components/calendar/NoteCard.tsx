import type { Appointment } from '@molaro/core/api/appointments';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { InsetNote } from '../common/InsetNote';
import { SettingsRow } from '../common/SettingsRow';
import { NoteSheet } from './NoteSheet';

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
