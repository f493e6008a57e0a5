import { useSignInForm } from '@molaro/client/account/useSignInForm';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Logo } from '../../assets/drawings/Logo';
import { MethodToggle } from '../../components/account/MethodToggle';
import { currentPasswordInput } from '../../components/account/passwordInput';
import { SubmitButton } from '../../components/account/SubmitButton';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { FormTextField } from '../../components/common/FormTextField';
import { ScrollScreen } from '../../components/common/Screen';
import type { ScreenProps } from '../../routes/routeList';
import { spacing } from '../../styles/measures';

export function SignInScreen({ route, navigation }: ScreenProps<'SignIn'>) {
  const { t } = useTranslation();
  const isNewAccount = route.params?.isNewAccount;
  const { control, focusPassword, submission, way, chooseWay } = useSignInForm(
    isNewAccount ? 'newAccount' : 'password',
    email => navigation.navigate('CodeEntry', { email }),
  );

  function switchPurpose() {
    chooseWay(isNewAccount ? 'password' : 'newAccount');
    navigation.setParams({ isNewAccount: !isNewAccount });
  }

  return (
    <ScrollScreen>
      <View style={styles.greeting}>
        <Logo size={56} />
        <AppText variant="heading" colour="heading" centred>
          {t(
            isNewAccount
              ? 'account.signIn.welcome'
              : 'account.signIn.welcomeBack',
          )}
        </AppText>
      </View>
      <Card>
        {!isNewAccount && (
          <MethodToggle
            selected={way === 'password' ? 'password' : 'code'}
            onSelect={chooseWay}
          />
        )}
        <FormTextField
          control={control}
          name="email"
          label={t('account.signIn.email')}
          hint={
            way === 'password' ? undefined : t(`account.signIn.hints.${way}`)
          }
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType={way === 'password' ? 'next' : 'send'}
          submitBehavior="submit"
          onSubmitEditing={
            way === 'password' ? focusPassword : () => submission.submit()
          }
        />
        {way === 'password' ? (
          <>
            <FormTextField
              control={control}
              name="password"
              label={t('account.password.title')}
              returnKeyType="go"
              onSubmitEditing={() => submission.submit()}
              {...currentPasswordInput}
            />
            <SubmitButton submission={submission} label={t('common.signIn')} />
            <Button
              variant="plain"
              compact
              label={t('account.signIn.forgotPassword')}
              onPress={() => chooseWay('forgotPassword')}
            />
          </>
        ) : (
          <SubmitButton
            submission={submission}
            label={t('account.signIn.sendCode')}
          />
        )}
      </Card>
      <Button
        variant="plain"
        label={t(
          isNewAccount
            ? 'account.signIn.haveAccount'
            : 'account.signIn.createAccount',
        )}
        onPress={switchPurpose}
      />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  greeting: { alignItems: 'center', gap: spacing.small },
});
