import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../common/FormTextField';
import { newPasswordInput } from './passwordInput';

export function FirstPasswordField<
  Values extends FieldValues,
  Output,
>(binding: {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}) {
  const { t } = useTranslation();
  return (
    <FormTextField
      label={t('account.setup.password')}
      hint={t('account.setup.passwordHint')}
      {...binding}
      {...newPasswordInput}
    />
  );
}
