import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  FormInput,
  FormPasswordInput,
  type Binding,
} from '../common/FormInput';

export function PhoneInput<Values extends FieldValues, Output>(
  props: Binding<Values, Output> & { description: string },
) {
  const { t } = useTranslation();
  return (
    <FormInput
      type="tel"
      autoComplete="tel"
      label={t('common.phone')}
      placeholder={t('account.profile.phoneExample')}
      {...props}
    />
  );
}

export function FirstPasswordInput<Values extends FieldValues, Output>(
  binding: Binding<Values, Output>,
) {
  const { t } = useTranslation();
  return (
    <FormPasswordInput
      autoComplete="new-password"
      label={t('account.setup.password')}
      description={t('account.setup.passwordHint')}
      {...binding}
    />
  );
}
