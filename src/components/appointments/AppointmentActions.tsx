import { useIsOffline } from '@molaro/client/state/clientState';
import { useNow } from '@molaro/client/useNow';
import type { Appointment } from '@molaro/core/api/appointments';
import { allowedActions } from '@molaro/core/appointmentRules';
import { millisecondsOf } from '@molaro/core/time';
import { isActive } from '@molaro/core/vocabulary';
import { useNavigation } from '@react-navigation/native';
import Phone from 'lucide-react-native/icons/phone';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MessageButton } from '../booking/MessageButton';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { CancelDialog } from './CancelDialog';
import { ContactSheet } from './ContactSheet';

export function AppointmentActions({
  appointment,
}: {
  appointment: Appointment;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const isOffline = useIsOffline();
  const [opened, setOpened] = useState<'cancel' | 'contact' | null>(null);
  const close = () => setOpened(null);
  const { dentistId, familyMemberId, status, endAt } = appointment;
  const isUpcoming = isActive(status) && millisecondsOf(endAt) > now.getTime();
  const isTooLate =
    isUpcoming && !allowedActions(appointment, 'patient', now).cancel;

  if (appointment.dentist.deleted) {
    return null;
  }
  return (
    <>
      <ButtonRow equal={!isTooLate}>
        {isUpcoming ? (
          <Button
            variant="dangerOutlined"
            compact
            label={t('booking.cancel')}
            disabled={isTooLate || isOffline}
            onPress={() => setOpened('cancel')}
          />
        ) : (
          <Button
            variant="outlined"
            compact
            label={t('booking.bookAgain')}
            onPress={() =>
              navigation.navigate('ChooseTime', {
                dentistId,
                familyMemberId: familyMemberId ?? undefined,
              })
            }
          />
        )}
        {isTooLate ? (
          <Button
            variant="outlined"
            compact
            icon={Phone}
            label={t('booking.contactDentist')}
            onPress={() => setOpened('contact')}
          />
        ) : (
          <MessageButton dentistId={dentistId} compact />
        )}
      </ButtonRow>
      {opened === 'cancel' && (
        <CancelDialog appointment={appointment} onClose={close} />
      )}
      {opened === 'contact' && (
        <ContactSheet appointment={appointment} onClose={close} />
      )}
    </>
  );
}
