import type { ClinicForm } from '@molaro/client/account/profileForms';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../common/FormTextField';
import { PhoneField } from './PhoneField';

export function ClinicFields({ form: { control } }: { form: ClinicForm }) {
  const { t } = useTranslation();
  return (
    <>
      <FormTextField
        control={control}
        name="displayName"
        label={t('account.profile.displayName')}
        hint={t('account.profile.displayNameHint')}
        autoComplete="name"
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="clinicName"
        label={t('account.profile.clinicName')}
        autoComplete="organization"
        autoCapitalize="words"
      />
      <PhoneField
        control={control}
        name="phone"
        hint={t('account.profile.clinicPhoneHint')}
      />
    </>
  );
}
