import type { Appointment } from '@molaro/core/api/appointments';
import { useTranslation } from 'react-i18next';
import { MessageButton } from '../booking/MessageButton';
import { AppText } from '../common/AppText';
import { Sheet } from '../common/Sheet';
import { CallRow } from '../common/LinkRow';

interface Props {
  appointment: Appointment;
  onClose(): void;
}

export function ContactSheet({ appointment, onClose }: Props) {
  const { t } = useTranslation();
  const { phone } = appointment.dentist;
  return (
    <Sheet visible title={t('booking.contactDentist')} onClose={onClose}>
      <AppText variant="small" colour="secondary">
        {t('booking.tooLateToCancel')}
      </AppText>
      {phone && <CallRow phone={phone} />}
      <MessageButton dentistId={appointment.dentistId} onOpen={onClose} />
    </Sheet>
  );
}
