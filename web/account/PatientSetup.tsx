import { Button, Title } from '@mantine/core';
import type { usePatientSetup } from '@molaro/client/account/setup';
import { useTranslation } from 'react-i18next';
import { Form } from '../common/Form';
import { FormInput } from '../common/FormInput';
import { SubmitButton } from '../common/SubmitButton';
import { FirstPasswordInput, PhoneInput } from './ProfileInputs';

interface Props {
  setup: ReturnType<typeof usePatientSetup>;
  onBack(): void;
}

export function PatientSetup({ setup, onBack }: Props) {
  const { t } = useTranslation();
  const { form, submission } = setup;
  const { control } = form;
  return (
    <Form onSubmit={submission.submit}>
      <Title order={1}>{t('account.setup.aboutYou')}</Title>
      <FormInput
        control={control}
        name="fullName"
        autoComplete="name"
        label={t('account.profile.fullName')}
      />
      <PhoneInput
        control={control}
        name="phone"
        description={t('account.profile.phoneHint')}
      />
      <FormInput
        control={control}
        name="birthYear"
        inputMode="numeric"
        autoComplete="bday-year"
        label={t('account.profile.birthYear')}
      />
      <FirstPasswordInput control={control} name="password" />
      <SubmitButton submission={submission}>{t('common.save')}</SubmitButton>
      <Button variant="subtle" onClick={onBack}>
        {t('common.back')}
      </Button>
    </Form>
  );
}
