import type { NativeStackHeaderProps } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';
import { Header } from '../components/common/Header';
import { accountScreens } from './accountScreens';
import { chatScreens } from './chatScreens';
import { dentistScreens } from './dentistScreens';
import { DentistTabs } from './DentistTabs';
import { patientScreens } from './patientScreens';
import type { RootRoutes } from './routeList';
import { Stack } from './Stack';
import type { Stage } from './stage';

const firstScreens: Record<Stage, keyof RootRoutes> = {
  visitor: 'Welcome',
  newcomer: 'RoleChoice',
  patient: 'PatientTabs',
  dentist: 'DentistTabs',
};

function header({ options, back, navigation }: NativeStackHeaderProps) {
  return (
    <Header
      title={options.title}
      onBack={back && navigation.goBack}
      trailing={options.headerRight?.({})}
    />
  );
}

export function RootStack({ stage }: { stage: Stage }) {
  const { t } = useTranslation();
  return (
    <Stack.Navigator
      initialRouteName={firstScreens[stage]}
      screenOptions={{ header }}
    >
      {accountScreens(stage, t)}
      {(stage === 'visitor' || stage === 'patient') && patientScreens(stage, t)}
      {stage === 'dentist' && (
        <>
          <Stack.Screen
            name="DentistTabs"
            component={DentistTabs}
            options={{ headerShown: false }}
          />
          {dentistScreens(t)}
        </>
      )}
      {(stage === 'patient' || stage === 'dentist') && chatScreens(t)}
    </Stack.Navigator>
  );
}
