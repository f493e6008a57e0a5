import { useEditAppointment } from '@molaro/client/queries/appointments';
import { useIsOffline } from '@molaro/client/state/clientState';
import { useNow } from '@molaro/client/useNow';
import type { Appointment } from '@molaro/core/api/appointments';
import { allowedActions } from '@molaro/core/appointmentRules';
import { StackActions, useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Zap from 'lucide-react-native/icons/zap';
import { useTranslation } from 'react-i18next';
import { FailureNotice } from '../common/FailureNotice';
import { SettingsRow, SwitchRow } from '../common/SettingsRow';

interface Props {
  appointment: Appointment;
}

export function MoveOptions({ appointment }: Props) {
  const { id, dentistId, startAt, endAt, dentist } = appointment;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canMove = allowedActions(appointment, 'patient', useNow()).askToMove;
  const successorId = appointment.moveRequestId ?? appointment.replacedById;
  return (
    <>
      {successorId && (
        <SettingsRow
          icon={CalendarClock}
          label={t('booking.seeNewTime')}
          onPress={() =>
            navigation.dispatch(
              StackActions.push('PatientAppointment', {
                appointmentId: successorId,
              }),
            )
          }
        />
      )}
      {canMove && !successorId && (
        <SettingsRow
          icon={CalendarClock}
          label={t('booking.moveVisit')}
          onPress={() =>
            navigation.navigate('ChooseTime', {
              dentistId,
              replaces: { id, startAt, endAt },
            })
          }
        />
      )}
      {canMove && dentist.offersEarlierTimes && (
        <EarlierTimeSwitch appointment={appointment} />
      )}
    </>
  );
}

function EarlierTimeSwitch({ appointment }: Props) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const edit = useEditAppointment();
  const shown = edit.isPending ? edit.variables : appointment;
  return (
    <>
      <SwitchRow
        icon={Zap}
        label={t('booking.wantsEarlier')}
        hint={t('booking.wantsEarlierHint')}
        value={Boolean(shown.wantsEarlier)}
        disabled={isOffline || edit.isPending}
        onChange={wantsEarlier =>
          edit.mutate({ id: appointment.id, wantsEarlier })
        }
      />
      <FailureNotice error={edit.error} />
    </>
  );
}
