import type { ClinicForm } from '@molaro/client/account/profileForms';
import { useTranslation } from 'react-i18next';
import { FormInput } from './FormInput';

export function ClinicFields({ form: { control } }: { form: ClinicForm }) {
  const { t } = useTranslation();
  return (
    <>
      <FormInput
        control={control}
        name="displayName"
        autoComplete="name"
        label={t('account.profile.displayName')}
        description={t('account.profile.displayNameHint')}
      />
      <FormInput
        control={control}
        name="clinicName"
        autoComplete="organization"
        label={t('account.profile.clinicName')}
      />
      <FormInput
        control={control}
        name="phone"
        type="tel"
        autoComplete="tel"
        label={t('common.phone')}
        placeholder={t('account.profile.phoneExample')}
        description={t('account.profile.clinicPhoneHint')}
      />
    </>
  );
}
