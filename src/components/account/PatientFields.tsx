import type { PatientForm } from '@molaro/client/account/profileForms';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../common/FormTextField';
import { PhoneField } from './PhoneField';

export function PatientFields({ form: { control } }: { form: PatientForm }) {
  const { t } = useTranslation();
  return (
    <>
      <FormTextField
        control={control}
        name="fullName"
        label={t('account.profile.fullName')}
        autoComplete="name"
        autoCapitalize="words"
      />
      <PhoneField
        control={control}
        name="phone"
        hint={t('account.profile.phoneHint')}
      />
      <FormTextField
        control={control}
        name="birthYear"
        label={t('account.profile.birthYear')}
        inputMode="numeric"
        autoComplete="birthdate-year"
        maxLength={4}
      />
    </>
  );
}
