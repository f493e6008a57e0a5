import { useHoursSettings } from '@molaro/client/account/profileSettings';
import { useTranslation } from 'react-i18next';
import {
  HoursCards,
  HoursProblemNotice,
} from '../../components/account/HoursCards';
import { AppText } from '../../components/common/AppText';
import { FormScreen } from '../../components/settings/FormScreen';
import { useLeaveSaved } from '../../components/settings/useLeaveSaved';

export function WorkingHoursScreen() {
  const { t } = useTranslation();
  const { form, submission } = useHoursSettings(useLeaveSaved());
  return (
    <FormScreen
      submission={submission}
      notice={<HoursProblemNotice form={form} />}
    >
      <AppText variant="small" colour="secondary">
        {t('account.hours.keepsAppointments')}
      </AppText>
      <HoursCards form={form} />
    </FormScreen>
  );
}
