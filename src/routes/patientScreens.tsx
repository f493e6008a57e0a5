import type { TFunction } from 'i18next';
import { PatientAppointmentScreen } from '../screens/appointments/PatientAppointmentScreen';
import { ChooseTimeScreen } from '../screens/booking/ChooseTimeScreen';
import { RequestFormScreen } from '../screens/booking/RequestFormScreen';
import { DentistDetailScreen } from '../screens/search/DentistDetailScreen';
import { PatientTabs } from './PatientTabs';
import { Stack } from './Stack';

export function patientScreens(stage: 'visitor' | 'patient', t: TFunction) {
  return (
    <>
      <Stack.Screen
        name="PatientTabs"
        component={PatientTabs}
        options={{ headerShown: false }}
      />
      <Stack.Screen
        name="DentistDetail"
        component={DentistDetailScreen}
        options={{ title: t('booking.dentist') }}
      />
      <Stack.Screen
        name="ChooseTime"
        component={ChooseTimeScreen}
        options={({ route }) => ({
          title: t(
            route.params.replaces
              ? 'booking.chooseNewTime'
              : 'booking.chooseTime',
          ),
        })}
      />
      {stage === 'patient' && (
        <>
          <Stack.Screen
            name="RequestForm"
            component={RequestFormScreen}
            options={({ route }) => ({
              title: t(
                route.params.replaces
                  ? 'booking.requestMove'
                  : 'booking.requestVisit',
              ),
            })}
          />
          <Stack.Screen
            name="PatientAppointment"
            component={PatientAppointmentScreen}
            options={{ title: t('booking.appointment') }}
          />
        </>
      )}
    </>
  );
}
