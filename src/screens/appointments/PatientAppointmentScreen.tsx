import { useAppointment } from '@molaro/client/queries/appointments';
import { useDentist } from '@molaro/client/queries/dentists';
import { useOpenOffers } from '@molaro/client/queries/offers';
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
import { ClinicLocationCard } from '../../components/search/ClinicLocationCard';
import type { ScreenProps } from '../../routes/routeList';

const CANCELLATIONS = {
  patient: 'booking.cancelledByYou',
  dentist: 'booking.cancelledByDentist',
} as const;

export function PatientAppointmentScreen({
  route,
}: ScreenProps<'PatientAppointment'>) {
  const { appointmentId } = route.params;
  const query = useAppointment(appointmentId);
  const { offers, answering } = useOpenOffers();
  const ownOffers = offers.filter(
    offer => offer.appointmentId === appointmentId,
  );
  return (
    <ScrollScreen>
      <QueryView query={query}>
        {appointment => (
          <>
            <OpenOffers offers={ownOffers} answering={answering} />
            <VisitCard appointment={appointment} />
            <MoveOptions appointment={appointment} />
            {!appointment.dentist.deleted && (
              <ClinicCard appointment={appointment} />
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

/** The map needs the dentist's profile. Offline, the appointment alone still says where to go. */
function ClinicCard({ appointment }: { appointment: Appointment }) {
  const { t } = useTranslation();
  const { dentist, dentistId } = appointment;
  const { data: profile } = useDentist(dentistId);
  if (profile) {
    return <ClinicLocationCard dentist={profile} />;
  }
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
