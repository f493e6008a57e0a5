import { palette } from '@molaro/client/palette';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { radii, sizes, spacing } from '../../styles/measures';
import { inputText } from '../../styles/typography';
import { Field } from './Field';
import { IconButton } from './IconButton';

export interface TextFieldProps extends TextInputProps {
  label: string;
  hint?: string;
  error?: string;
  /** Counts the characters typed against `maxLength`. */
  showsCounter?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  error,
  showsCounter,
  secureTextEntry,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps) {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const { value = '', maxLength, multiline } = inputProps;

  return (
    <Field
      label={label}
      hint={hint}
      error={error}
      counter={showsCounter ? `${value.length}/${maxLength}` : undefined}
    >
      <View
        style={[
          styles.box,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
        ]}
      >
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          placeholderTextColor={palette.placeholder}
          cursorColor={palette.action}
          secureTextEntry={secureTextEntry && !isRevealed}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, multiline && styles.multiline, style]}
          {...inputProps}
        />
        {secureTextEntry && (
          <IconButton
            icon={isRevealed ? EyeOff : Eye}
            label={t(
              isRevealed ? 'common.hidePassword' : 'common.showPassword',
            )}
            colour="secondary"
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: palette.card,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: radii.control,
  },
  focused: { borderColor: palette.action },
  invalid: { borderColor: palette.danger },
  input: {
    ...inputText,
    flex: 1,
    alignSelf: 'stretch',
    paddingHorizontal: spacing.medium,
  },
  multiline: {
    minHeight: 96,
    maxHeight: 168,
    paddingVertical: spacing.small,
    textAlignVertical: 'top',
  },
});
