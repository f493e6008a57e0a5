import type { TFunction } from 'i18next';
import { BlockTimeScreen } from '../screens/calendar/BlockTimeScreen';
import { DentistAppointmentScreen } from '../screens/calendar/DentistAppointmentScreen';
import { NewAppointmentScreen } from '../screens/calendar/NewAppointmentScreen';
import { RescheduleScreen } from '../screens/calendar/RescheduleScreen';
import { Stack } from './Stack';

export function dentistScreens(t: TFunction) {
  return (
    <>
      <Stack.Screen
        name="DentistAppointment"
        component={DentistAppointmentScreen}
        options={{ title: t('calendar.appointment') }}
      />
      <Stack.Screen
        name="NewAppointment"
        component={NewAppointmentScreen}
        options={{ title: t('calendar.newAppointment') }}
      />
      <Stack.Screen
        name="Reschedule"
        component={RescheduleScreen}
        options={{ title: t('calendar.changeTime') }}
      />
      <Stack.Screen
        name="BlockTime"
        component={BlockTimeScreen}
        options={{ title: t('calendar.block.action') }}
      />
    </>
  );
}
