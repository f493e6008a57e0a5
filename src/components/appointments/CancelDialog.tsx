import { useFormats } from '@molaro/client/formats/useFormats';
import { useEditAppointment } from '@molaro/client/queries/appointments';
import { useIsOffline } from '@molaro/client/state/clientState';
import type { Appointment } from '@molaro/core/api/appointments';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../common/Dialog';
import { FailureNotice } from '../common/FailureNotice';
import { useToast } from '../common/Toast';

interface Props {
  appointment: Appointment;
  onClose(): void;
}

export function CancelDialog({ appointment, onClose }: Props) {
  const { id, version, startAt, timezone, dentist } = appointment;
  const { t } = useTranslation();
  const formats = useFormats();
  const toast = useToast();
  const isOffline = useIsOffline();
  const edit = useEditAppointment();

  function cancel() {
    edit.mutate(
      { id, version, status: 'cancelled' },
      {
        onSuccess() {
          onClose();
          toast(t('booking.cancelled'));
        },
      },
    );
  }

  return (
    <Dialog
      visible
      danger
      icon={CalendarX}
      title={t('booking.cancelTitle')}
      message={t('booking.cancelMessage', {
        time: formats.dayAndTime(startAt, timezone),
        dentist: dentist.displayName,
      })}
      closeLabel={t('booking.keepIt')}
      confirmLabel={t('booking.cancelIt')}
      busy={edit.isPending}
      disabled={isOffline}
      onConfirm={cancel}
      onClose={onClose}
    >
      <FailureNotice error={edit.error} />
    </Dialog>
  );
}
