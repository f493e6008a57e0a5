import type { TFunction } from 'i18next';
import { CodeEntryScreen } from '../screens/account/CodeEntryScreen';
import { SignInScreen } from '../screens/account/SignInScreen';
import { WelcomeScreen } from '../screens/account/WelcomeScreen';
import { Stack } from './Stack';
import type { Stage } from './stage';

export function accountScreens(stage: Stage, t: TFunction) {
  return (
    <>
      {stage === 'visitor' && signInScreens(t)}
      {stage === 'newcomer' && (
        <Stack.Screen name="RoleChoice" component={WelcomeScreen} />
      )}
    </>
  );
}

function signInScreens(t: TFunction) {
  return (
    <>
      <Stack.Screen
        name="Welcome"
        component={WelcomeScreen}
        options={{ title: t('common.appName'), headerShown: false }}
      />
      <Stack.Screen
        name="SignIn"
        component={SignInScreen}
        options={({ route }) => ({
          title: t(
            route.params?.isNewAccount
              ? 'account.signIn.createAccount'
              : 'common.signIn',
          ),
        })}
      />
      <Stack.Screen
        name="CodeEntry"
        component={CodeEntryScreen}
        options={{ title: t('account.signIn.byCode') }}
      />
    </>
  );
}
