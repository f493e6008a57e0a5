import { Button, Text, Title } from '@mantine/core';
import { useCodeForm } from '@molaro/client/account/useCodeForm';
import { useIsOffline } from '@molaro/client/state/clientState';
import { useTranslation } from 'react-i18next';
import { FailureAlert } from '../common/FailureAlert';
import { Form } from '../common/Form';
import { FormInput } from '../common/FormInput';
import { SubmitButton } from '../common/SubmitButton';

interface Props {
  email: string;
  onChangeAddress(): void;
}

export function CodeForm({ email, onChangeAddress }: Props) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { control, submission, resend } = useCodeForm(email);

  return (
    <Form onSubmit={submission.submit}>
      <Title order={1} c="teal" ta="center">
        {t('account.code.title')}
      </Title>
      <div>
        <Text c="dimmed" ta="center">
          {t('account.code.sentTo')}
        </Text>
        <Text c="bright" fw={700} ta="center">
          {email}
        </Text>
      </div>
      <FormInput
        control={control}
        name="code"
        label={t('account.code.label')}
        description={t('account.code.hint')}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        styles={{
          input: { fontSize: 22, letterSpacing: 8, textAlign: 'center' },
        }}
      />
      <SubmitButton submission={submission}>
        {t('account.code.confirm')}
      </SubmitButton>
      <Button variant="outline" onClick={onChangeAddress}>
        {t('account.code.changeAddress')}
      </Button>
      {resend.isSuccess && (
        <Text role="status" size="sm" ta="center">
          {t('account.code.resent')}
        </Text>
      )}
      <FailureAlert error={resend.error} />
      <Button
        variant="subtle"
        size="sm"
        loading={resend.isPending}
        disabled={isOffline}
        onClick={() => resend.mutate()}
      >
        {t('account.code.resend')}
      </Button>
    </Form>
  );
}
