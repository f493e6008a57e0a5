import type { ClinicForm } from '@molaro/client/account/profileForms';
import { useTranslation } from 'react-i18next';
import { FormInput } from '../common/FormInput';
import { PhoneInput } from './ProfileInputs';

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
      <PhoneInput
        control={control}
        name="phone"
        description={t('account.profile.clinicPhoneHint')}
      />
    </>
  );
}
