import { useCalendarWords } from '@molaro/client/calendar/useCalendarWords';
import { useIsOffline } from '@molaro/client/state/clientState';
import { useNow } from '@molaro/client/useNow';
import type { Appointment } from '@molaro/core/api/appointments';
import { allowedActions } from '@molaro/core/appointmentRules';
import { useNavigation } from '@react-navigation/native';
import Cake from 'lucide-react-native/icons/cake';
import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { Card } from '../common/Card';
import { FailureNotice } from '../common/FailureNotice';
import { InfoRow } from '../common/InfoRow';
import { InsetNote } from '../common/InsetNote';
import { Notice } from '../common/Notice';
import { StatusChip } from '../common/StatusChip';
import { AnswerButtons } from './AnswerButtons';
import { AppointmentSummary } from './AppointmentSummary';
import { DecisionDialog } from './DecisionDialog';
import { usePhoneDecisions } from './usePhoneDecisions';

interface Props {
  appointment: Appointment;
  onOpenRequest(id: string): void;
}

/** An appointment in full, with all that the dentist may do to it. */
export function AppointmentCard({ appointment, onOpenRequest }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const decisions = usePhoneDecisions();
  const ending = useCalendarWords().ending(appointment);
  const allowed = allowedActions(appointment, 'dentist', useNow());
  const { id, status, patient, cancelReason, moveRequestId } = appointment;

  return (
    <Card>
      <AppointmentSummary appointment={appointment}>
        {patient.birthYear !== null && (
          <InfoRow
            icon={Cake}
            label={t('patients.birthYear')}
            value={String(patient.birthYear)}
          />
        )}
        <InfoRow
          icon={Info}
          label={t('common.status')}
          value={<StatusChip status={status} />}
        />
      </AppointmentSummary>
      {ending !== null && <Notice text={ending} />}
      {cancelReason !== null && (
        <InsetNote label={t('calendar.cancelReason')} text={cancelReason} />
      )}
      {moveRequestId !== null && (
        <Notice
          tone="warning"
          text={t('calendar.movePending')}
          action={{
            label: t('calendar.openRequest'),
            onPress: () => onOpenRequest(moveRequestId),
          }}
        />
      )}
      <FailureNotice error={decisions.acceptError} />
      <AnswerButtons appointment={appointment} decisions={decisions} />
      {allowed.reschedule && (
        <ButtonRow>
          <Button
            compact
            variant="outlined"
            label={t('calendar.changeTime')}
            disabled={isOffline}
            onPress={() =>
              navigation.navigate('Reschedule', { appointmentId: id })
            }
          />
          {allowed.cancel && !allowed.decline && (
            <Button
              compact
              variant="dangerOutlined"
              label={t('calendar.decisions.cancelled.action')}
              disabled={isOffline}
              onPress={() => decisions.decide(appointment, 'cancelled')}
            />
          )}
        </ButtonRow>
      )}
      {decisions.unconfirmed && (
        <DecisionDialog
          decision={decisions.unconfirmed}
          onClose={decisions.dismiss}
        />
      )}
    </Card>
  );
}
