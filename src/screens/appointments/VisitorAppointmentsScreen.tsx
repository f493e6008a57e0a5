import { useTranslation } from 'react-i18next';
import { ScrollScreen } from '../../components/common/Screen';
import { SignInInvitation } from '../../components/common/SignInInvitation';

export function VisitorAppointmentsScreen() {
  const { t } = useTranslation();
  return (
    <ScrollScreen>
      <SignInInvitation
        drawing="calendar"
        title={t('common.signInForAppointments')}
      />
    </ScrollScreen>
  );
}
