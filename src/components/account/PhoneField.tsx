import { readablePhone } from '@molaro/client/formats/phoneNumber';
import { useErrorText } from '@molaro/client/strings/useErrorText';
import { toE164 } from '@molaro/core/phone';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useMaskedInputProps } from 'react-native-mask-input';
import { TextField, type TextFieldProps } from '../common/TextField';
import { phoneMask } from './phoneMask';

interface Props<
  Values extends FieldValues,
  Output,
> extends Partial<TextFieldProps> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

export function PhoneField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: Props<Values, Output>) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  const masked = useMaskedInputProps({
    value,
    mask: phoneMask,
    onChangeText: text => onChange(text),
  });

  function showCountryCode() {
    const phone = toE164(value);
    if (phone) {
      onChange(readablePhone(phone));
    }
  }

  return (
    <TextField
      {...masked}
      ref={ref}
      label={t('common.phone')}
      placeholder={t('account.profile.phoneExample')}
      error={errorText.ofField(fieldState.error)}
      inputMode="tel"
      autoComplete="tel"
      onBlur={showCountryCode}
      {...fieldProps}
    />
  );
}
