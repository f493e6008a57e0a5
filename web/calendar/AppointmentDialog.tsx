import { useAppointment } from '@molaro/client/queries/appointments';
import type { Appointment } from '@molaro/core/api/appointments';
import { clinicDateOf } from '@molaro/core/clinicTime';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AppointmentDetail } from './AppointmentDetail';
import { LoadingDialog } from './LoadingDialog';
import type { CalendarAddress } from './useCalendarAddress';

interface Props {
  id: string;
  address: CalendarAddress;
  onMoved(appointment: Appointment): void;
}

export function AppointmentDialog({
  id,
  address: { hasDate, change },
  onMoved,
}: Props) {
  const { t } = useTranslation();
  const query = useAppointment(id);
  const appointment = query.data;
  const close = () => change({ appointment: null });

  // A link from another page names only the appointment.
  useEffect(() => {
    if (appointment && !hasDate) {
      change(
        { date: clinicDateOf(appointment.startAt, appointment.timezone) },
        { replace: true },
      );
    }
  }, [appointment, hasDate, change]);

  return appointment ? (
    <AppointmentDetail
      appointment={appointment}
      onMoved={onMoved}
      onClose={close}
    />
  ) : (
    <LoadingDialog
      title={t('calendar.appointment')}
      query={query}
      onClose={close}
    />
  );
}
