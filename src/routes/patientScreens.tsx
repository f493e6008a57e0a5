import type { TFunction } from 'i18next';
import { PatientTabs } from './PatientTabs';
import { Stack } from './Stack';

export function patientScreens(stage: 'visitor' | 'patient', t: TFunction) {
  return (
    <Stack.Screen
      name="PatientTabs"
      navigationKey={stage}
      component={PatientTabs}
      options={{ title: t('common.appName'), headerShown: false }}
    />
  );
}
