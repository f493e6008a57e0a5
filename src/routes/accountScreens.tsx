import type { TFunction } from 'i18next';
import { CodeEntryScreen } from '../screens/account/CodeEntryScreen';
import { DentistSetupScreen } from '../screens/account/DentistSetupScreen';
import { PatientSetupScreen } from '../screens/account/PatientSetupScreen';
import { RoleChoiceScreen } from '../screens/account/RoleChoiceScreen';
import { SignInScreen } from '../screens/account/SignInScreen';
import { WelcomeScreen } from '../screens/account/WelcomeScreen';
import { ClinicAddressScreen } from '../screens/settings/ClinicAddressScreen';
import { DeleteAccountScreen } from '../screens/settings/DeleteAccountScreen';
import { EditProfileScreen } from '../screens/settings/EditProfileScreen';
import { FamilyScreen } from '../screens/settings/FamilyScreen';
import { PasswordScreen } from '../screens/settings/PasswordScreen';
import { PracticeOptionsScreen } from '../screens/settings/PracticeOptionsScreen';
import { PrivacyScreen } from '../screens/settings/PrivacyScreen';
import { VisitTypesScreen } from '../screens/settings/VisitTypesScreen';
import { WorkingHoursScreen } from '../screens/settings/WorkingHoursScreen';
import { Stack } from './Stack';
import type { Stage } from './stage';

export function accountScreens(stage: Stage, t: TFunction) {
  return (
    <>
      {stage === 'visitor' && signInScreens(t)}
      {stage === 'newcomer' && setupScreens(t)}
      {(stage === 'patient' || stage === 'dentist') && settingsScreens(t)}
      {stage === 'dentist' && practiceScreens(t)}
      {stage === 'patient' && (
        <Stack.Screen
          name="Family"
          component={FamilyScreen}
          options={{ title: t('account.family.title') }}
        />
      )}
      <Stack.Screen
        name="Privacy"
        component={PrivacyScreen}
        options={{ title: t('account.privacy.title') }}
      />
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

function setupScreens(t: TFunction) {
  return (
    <>
      <Stack.Screen
        name="RoleChoice"
        component={RoleChoiceScreen}
        options={{ title: t('account.setup.title') }}
      />
      <Stack.Screen
        name="PatientSetup"
        component={PatientSetupScreen}
        options={{ title: t('account.setup.aboutYou') }}
      />
      <Stack.Screen
        name="DentistSetup"
        component={DentistSetupScreen}
        options={{ title: t('account.setup.title') }}
      />
    </>
  );
}

function settingsScreens(t: TFunction) {
  return (
    <>
      <Stack.Screen
        name="EditProfile"
        component={EditProfileScreen}
        options={{ title: t('account.profile.edit') }}
      />
      <Stack.Screen
        name="Password"
        component={PasswordScreen}
        options={{ title: t('account.password.title') }}
      />
      <Stack.Screen
        name="DeleteAccount"
        component={DeleteAccountScreen}
        options={{ title: t('account.deletion.title') }}
      />
    </>
  );
}

function practiceScreens(t: TFunction) {
  return (
    <>
      <Stack.Screen
        name="ClinicAddress"
        component={ClinicAddressScreen}
        options={{ title: t('account.location.title') }}
      />
      <Stack.Screen
        name="WorkingHours"
        component={WorkingHoursScreen}
        options={{ title: t('account.hours.title') }}
      />
      <Stack.Screen
        name="VisitTypes"
        component={VisitTypesScreen}
        options={{ title: t('account.visitTypes.title') }}
      />
      <Stack.Screen
        name="PracticeOptions"
        component={PracticeOptionsScreen}
        options={{ title: t('account.practice.title') }}
      />
    </>
  );
}
