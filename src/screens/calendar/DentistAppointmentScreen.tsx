import { useAppointment } from '@molaro/client/queries/appointments';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useTranslation } from 'react-i18next';
import { AppointmentCard } from '../../components/calendar/AppointmentCard';
import { ContactCard } from '../../components/calendar/ContactCard';
import { NoteCard } from '../../components/calendar/NoteCard';
import { useShowInCalendar } from '../../components/calendar/useShowInCalendar';
import { QueryView } from '../../components/common/QueryView';
import { ScrollScreen } from '../../components/common/Screen';
import { SettingsRow } from '../../components/common/SettingsRow';
import type { ScreenProps } from '../../routes/routeList';

export function DentistAppointmentScreen({
  route,
  navigation,
}: ScreenProps<'DentistAppointment'>) {
  const { t } = useTranslation();
  const showInCalendar = useShowInCalendar();
  const query = useAppointment(route.params.appointmentId);
  return (
    <ScrollScreen>
      <QueryView query={query}>
        {appointment => (
          <>
            <AppointmentCard
              appointment={appointment}
              onOpenRequest={appointmentId =>
                navigation.push('DentistAppointment', { appointmentId })
              }
            />
            <NoteCard appointment={appointment} />
            <ContactCard patient={appointment.patient} />
            <SettingsRow
              icon={CalendarDays}
              label={t('calendar.showInCalendar')}
              onPress={() => showInCalendar(appointment)}
            />
          </>
        )}
      </QueryView>
    </ScrollScreen>
  );
}
