import { useUser } from '@molaro/client/state/clientState';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

/** The next step from an empty list: the search for a patient, the calendar for a dentist. */
export function useHomeAction() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const role = useUser()?.role ?? 'patient';
  const actions = {
    patient: {
      label: t('booking.findDentist'),
      onPress: () =>
        navigation.navigate('PatientTabs', { screen: 'Search' }, { pop: true }),
    },
    dentist: {
      label: t('calendar.open'),
      onPress: () =>
        navigation.navigate(
          'DentistTabs',
          { screen: 'Calendar' },
          { pop: true },
        ),
    },
  };
  return { role, action: actions[role] };
}
