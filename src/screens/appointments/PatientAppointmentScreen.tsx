import { useAppointment } from '@molaro/client/queries/appointments';
import type { Appointment } from '@molaro/core/api/appointments';
import { useNavigation } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { AppointmentActions } from '../../components/appointments/AppointmentActions';
import { DentistRow } from '../../components/appointments/DentistRow';
import { MoveOptions } from '../../components/appointments/MoveOptions';
import { OpenOffers } from '../../components/appointments/OpenOffers';
import { VisitFacts } from '../../components/appointments/VisitFacts';
import { Card } from '../../components/common/Card';
import { Divider } from '../../components/common/Divider';
import { InfoRow } from '../../components/common/InfoRow';
import { InsetNote } from '../../components/common/InsetNote';
import { CallRow } from '../../components/common/LinkRow';
import { Notice } from '../../components/common/Notice';
import { QueryView } from '../../components/common/QueryView';
import { ScrollScreen } from '../../components/common/Screen';
import { Touchable } from '../../components/common/Touchable';
import type { ScreenProps } from '../../routes/routeList';

const CANCELLATIONS = {
  patient: 'booking.cancelledByYou',
  dentist: 'booking.cancelledByDentist',
} as const;

export function PatientAppointmentScreen({
  route,
}: ScreenProps<'PatientAppointment'>) {
  const query = useAppointment(route.params.appointmentId);
  return (
    <ScrollScreen>
      <QueryView query={query}>
        {appointment => (
          <>
            <OpenOffers appointmentId={appointment.id} />
            <VisitCard appointment={appointment} />
            <MoveOptions appointment={appointment} />
            {!appointment.dentist.deleted && (
              <ClinicCard dentist={appointment.dentist} />
            )}
          </>
        )}
      </QueryView>
    </ScrollScreen>
  );
}

function VisitCard({ appointment }: { appointment: Appointment }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { dentist, dentistId, reason, cancelReason, cancelledBy } = appointment;
  return (
    <Card>
      <Touchable
        disabled={dentist.deleted}
        onPress={() => navigation.navigate('DentistDetail', { dentistId })}
      >
        <DentistRow dentist={dentist} showsChevron={!dentist.deleted} />
      </Touchable>
      <Divider />
      <VisitFacts appointment={appointment} />
      {cancelledBy && !appointment.replacedById && (
        <Notice text={t(CANCELLATIONS[cancelledBy])} />
      )}
      {cancelReason && cancelledBy !== 'patient' && (
        <InsetNote label={t('booking.dentistsNote')} text={cancelReason} />
      )}
      {reason && <InsetNote label={t('booking.reason')} text={reason} />}
      <AppointmentActions appointment={appointment} />
    </Card>
  );
}

function ClinicCard({ dentist }: Pick<Appointment, 'dentist'>) {
  const { t } = useTranslation();
  return (
    <Card>
      <InfoRow
        icon={MapPin}
        label={t('booking.address')}
        value={dentist.address}
      />
      {dentist.phone && <CallRow phone={dentist.phone} />}
    </Card>
  );
}
