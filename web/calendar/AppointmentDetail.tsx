import { Anchor, Button, Divider, Group, Stack } from '@mantine/core';
import { useDecisions } from '@molaro/client/calendar/decisions';
import { useCalendarWords } from '@molaro/client/calendar/useCalendarWords';
import { useNoteForm } from '@molaro/client/calendar/useNoteForm';
import { useIsOffline } from '@molaro/client/state/clientState';
import { useNow } from '@molaro/client/useNow';
import type { Appointment } from '@molaro/core/api/appointments';
import { allowedActions } from '@molaro/core/appointmentRules';
import { Cake, Info, MessageSquareText } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Link, useBlocker } from 'react-router';
import { DiscardDialog } from '../common/DiscardDialog';
import { Fact } from '../common/Fact';
import { FailureAlert } from '../common/FailureAlert';
import { FormDialog } from '../common/FormDialog';
import { StatusChip } from '../common/StatusChip';
import { useAskBeforeUnload } from '../common/useAskBeforeUnload';
import { useToasts } from '../common/useToasts';
import { paths } from '../routes/paths';
import { AnswerButtons } from './AnswerButtons';
import { AppointmentFacts } from './AppointmentFacts';
import { DecisionDialog } from './DecisionDialog';
import { NoteForm } from './NoteForm';
import { PatientLine } from './PatientLine';
import { PatientLinks } from './PatientLinks';
import { RescheduleDialog } from './RescheduleDialog';
import { Warning } from './Warning';

interface Props {
  appointment: Appointment;
  onMoved(appointment: Appointment): void;
  onClose(): void;
}

export function AppointmentDetail({ appointment, onMoved, onClose }: Props) {
  const { t } = useTranslation();
  const words = useCalendarWords();
  const isOffline = useIsOffline();
  const { showSuccess } = useToasts();
  const decisions = useDecisions(showSuccess);
  const [isRescheduling, setIsRescheduling] = useState(false);
  const allowed = allowedActions(appointment, 'dentist', useNow());
  const { patient, status, moveRequestId } = appointment;
  const note = useNoteForm(appointment, () =>
    showSuccess(t('calendar.noteSaved')),
  );
  const hasUnsavedNote = note.form.formState.isDirty;
  useAskBeforeUnload(hasUnsavedNote);
  // The open appointment is part of the address, so this also holds back closing its dialog.
  const leaving = useBlocker(
    ({ nextLocation }) =>
      hasUnsavedNote && !nextLocation.search.includes(appointment.id),
  );

  return (
    <>
      <FormDialog
        title={t('calendar.appointment')}
        isCovered={
          isRescheduling ||
          decisions.unconfirmed !== null ||
          leaving.state === 'blocked'
        }
        onClose={onClose}
      >
        <Stack>
          <Group wrap="nowrap">
            <PatientLine patient={patient} detail="history" />
            <StatusChip status={status} />
          </Group>
          <PatientLinks patient={patient} />
          <AppointmentFacts appointment={appointment}>
            <Fact icon={Cake} label={t('patients.birthYear')}>
              {patient.birthYear}
            </Fact>
            <Fact icon={Info} label={t('common.status')}>
              {words.ending(appointment)}
            </Fact>
            <Fact icon={MessageSquareText} label={t('calendar.cancelReason')}>
              {appointment.cancelReason}
            </Fact>
          </AppointmentFacts>
          {moveRequestId && (
            <Warning>
              {t('calendar.movePending')}{' '}
              <Anchor
                component={Link}
                to={paths.appointment(moveRequestId)}
                underline="always"
                inherit
              >
                {t('calendar.openRequest')}
              </Anchor>
            </Warning>
          )}
          <FailureAlert error={decisions.acceptError} />
          <AnswerButtons appointment={appointment} decisions={decisions} />
          {allowed.reschedule && (
            <Group grow gap="xs">
              <Button
                variant="outline"
                size="sm"
                disabled={isOffline}
                onClick={() => setIsRescheduling(true)}
              >
                {t('calendar.changeTime')}
              </Button>
              {allowed.cancel && !allowed.decline && (
                <Button
                  variant="outline"
                  size="sm"
                  color="red"
                  disabled={isOffline}
                  onClick={() => decisions.decide(appointment, 'cancelled')}
                >
                  {t('calendar.decisions.cancelled.action')}
                </Button>
              )}
            </Group>
          )}
          <Divider />
          <NoteForm {...note} />
        </Stack>
      </FormDialog>
      {leaving.state === 'blocked' && (
        <DiscardDialog onKeep={leaving.reset} onDiscard={leaving.proceed} />
      )}
      {decisions.unconfirmed && (
        <DecisionDialog
          decision={decisions.unconfirmed}
          onClose={decisions.dismiss}
        />
      )}
      {isRescheduling && (
        <RescheduleDialog
          appointment={appointment}
          onMoved={onMoved}
          onClose={() => setIsRescheduling(false)}
        />
      )}
    </>
  );
}
