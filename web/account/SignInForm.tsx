import { Button, Group, SegmentedControl, Title } from '@mantine/core';
import type { useSignInForm } from '@molaro/client/account/useSignInForm';
import { palette } from '@molaro/client/palette';
import { useTranslation } from 'react-i18next';
import { Form } from '../common/Form';
import { FormInput, FormPasswordInput } from '../common/FormInput';
import { SubmitButton } from '../common/SubmitButton';

export function SignInForm({
  control,
  submission,
  way,
  chooseWay,
}: ReturnType<typeof useSignInForm>) {
  const { t } = useTranslation();
  const isNewAccount = way === 'newAccount';
  const isByPassword = way === 'password';

  return (
    <Form onSubmit={submission.submit}>
      <Title order={1} ta="center">
        {t(isNewAccount ? 'account.signIn.createAccount' : 'common.signIn')}
      </Title>
      {!isNewAccount && (
        <SegmentedControl
          aria-label={t('account.signIn.method')}
          bg={palette.inset}
          data={[
            { value: 'password', label: t('account.password.title') },
            { value: 'code', label: t('account.signIn.byCode') },
          ]}
          value={isByPassword ? 'password' : 'code'}
          onChange={chooseWay}
        />
      )}
      <FormInput
        control={control}
        name="email"
        type="email"
        autoComplete="username"
        label={t('account.signIn.email')}
        description={!isByPassword && t(`account.signIn.hints.${way}`)}
      />
      {isByPassword && (
        <FormPasswordInput
          control={control}
          name="password"
          autoComplete="current-password"
          label={t('account.password.title')}
        />
      )}
      <SubmitButton submission={submission}>
        {t(isByPassword ? 'common.signIn' : 'account.signIn.sendCode')}
      </SubmitButton>
      <Group justify="space-evenly" gap={0}>
        {isByPassword && (
          <Button
            variant="subtle"
            size="sm"
            onClick={() => chooseWay('forgotPassword')}
          >
            {t('account.signIn.forgotPassword')}
          </Button>
        )}
        <Button
          variant="subtle"
          size="sm"
          onClick={() => chooseWay(isNewAccount ? 'password' : 'newAccount')}
        >
          {t(
            isNewAccount
              ? 'account.signIn.haveAccount'
              : 'account.signIn.createAccount',
          )}
        </Button>
      </Group>
    </Form>
  );
}
