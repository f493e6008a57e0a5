import { useCodeForm } from '@molaro/client/account/useCodeForm';
import { useIsOffline } from '@molaro/client/state/clientState';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SubmitButton } from '../../components/account/SubmitButton';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { FailureNotice } from '../../components/common/FailureNotice';
import { FormTextField } from '../../components/common/FormTextField';
import { Notice } from '../../components/common/Notice';
import { ScrollScreen } from '../../components/common/Screen';
import type { ScreenProps } from '../../routes/routeList';
import { spacing } from '../../styles/measures';
import { fonts } from '../../styles/typography';

export function CodeEntryScreen({
  route,
  navigation,
}: ScreenProps<'CodeEntry'>) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { email } = route.params;
  const { control, submission, resend } = useCodeForm(email);

  return (
    <ScrollScreen>
      <Card>
        <AppText role="heading" variant="title" colour="action" centred>
          {t('account.code.title')}
        </AppText>
        <View accessible>
          <AppText colour="secondary" centred>
            {t('account.code.sentTo')}
          </AppText>
          <AppText variant="strong" colour="heading" centred>
            {email}
          </AppText>
        </View>
        <FormTextField
          control={control}
          name="code"
          label={t('account.code.label')}
          hint={t('account.code.hint')}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          onSubmitEditing={() => submission.submit()}
          style={styles.code}
        />
        <SubmitButton
          submission={submission}
          label={t('account.code.confirm')}
        />
        <Button
          variant="outlined"
          label={t('account.code.changeAddress')}
          onPress={navigation.goBack}
        />
        {resend.isSuccess && <Notice text={t('account.code.resent')} />}
        <FailureNotice error={resend.error} />
        <Button
          variant="plain"
          compact
          label={t('account.code.resend')}
          onPress={resend.mutate}
          busy={resend.isPending}
          disabled={isOffline}
        />
      </Card>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  code: {
    minWidth: 0,
    fontFamily: fonts.semibold,
    fontSize: 24,
    letterSpacing: spacing.small,
    textAlign: 'center',
  },
});
