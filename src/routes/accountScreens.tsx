import type { TFunction } from 'i18next';
import { WelcomeScreen } from '../screens/account/WelcomeScreen';
import { Stack } from './Stack';
import type { Stage } from './stage';

export function accountScreens(stage: Stage, t: TFunction) {
  const options = { title: t('common.appName'), headerShown: false };
  return (
    <>
      {stage === 'visitor' && (
        <Stack.Screen
          name="Welcome"
          component={WelcomeScreen}
          options={options}
        />
      )}
      {stage === 'newcomer' && (
        <Stack.Screen
          name="RoleChoice"
          component={WelcomeScreen}
          options={options}
        />
      )}
    </>
  );
}
