import { Button, Title } from '@mantine/core';
import { usePatientSetup } from '@molaro/client/account/setup';
import { useTranslation } from 'react-i18next';
import { Form } from './Form';
import { FormInput, FormPasswordInput } from './FormInput';
import { SubmitButton } from './SubmitButton';

export function PatientSetup({ onBack }: { onBack(): void }) {
  const { t } = useTranslation();
  const { form, submission } = usePatientSetup();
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
      <FormInput
        control={control}
        name="phone"
        type="tel"
        autoComplete="tel"
        label={t('common.phone')}
        placeholder={t('account.profile.phoneExample')}
        description={t('account.profile.phoneHint')}
      />
      <FormInput
        control={control}
        name="birthYear"
        inputMode="numeric"
        autoComplete="bday-year"
        label={t('account.profile.birthYear')}
      />
      <FormPasswordInput
        control={control}
        name="password"
        autoComplete="new-password"
        label={t('account.setup.password')}
        description={t('account.setup.passwordHint')}
      />
      <SubmitButton submission={submission}>{t('common.save')}</SubmitButton>
      <Button variant="subtle" onClick={onBack}>
        {t('common.back')}
      </Button>
    </Form>
  );
}
