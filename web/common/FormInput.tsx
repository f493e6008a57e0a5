import {
  PasswordInput,
  TextInput,
  type PasswordInputProps,
  type TextInputProps,
} from '@mantine/core';
import { useErrorText } from '@molaro/client/strings/useErrorText';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';

export interface Binding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

function useInputProps<Values extends FieldValues, Output>(
  binding: Binding<Values, Output>,
) {
  const { field, fieldState } = useController(binding);
  const error = useErrorText().ofField(fieldState.error);
  // Hints go beneath, so that inputs side by side line up.
  const inputWrapperOrder: TextInputProps['inputWrapperOrder'] = [
    'label',
    'input',
    error ? 'error' : 'description',
  ];
  return { ...field, error, inputWrapperOrder };
}

export function FormInput<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Binding<Values, Output> & TextInputProps) {
  return <TextInput {...useInputProps({ control, name })} {...props} />;
}

export function FormPasswordInput<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Binding<Values, Output> & PasswordInputProps) {
  const { t } = useTranslation();
  return (
    <PasswordInput
      visibilityToggleButtonProps={{
        'aria-label': t('common.showPassword'),
        tabIndex: 0,
      }}
      {...useInputProps({ control, name })}
      {...props}
    />
  );
}
