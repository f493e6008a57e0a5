import { useFormats } from '@molaro/client/formats/useFormats';
import { useSchedule } from '@molaro/client/calendar/useSchedule';
import { palette } from '@molaro/client/palette';
import { useErrorText } from '@molaro/client/strings/useErrorText';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { radii, sizes, spacing } from '../../styles/measures';
import { AppText } from '../common/AppText';
import { Field } from '../common/Field';
import { Touchable } from '../common/Touchable';
import { ClinicPicker, type ClinicPickerProps } from './ClinicPicker';

interface Props extends ClinicPickerProps {
  label: string;
  error: { message?: string } | undefined;
}

export function PickerField({ label, error, ...picker }: Props) {
  const { t } = useTranslation();
  const formats = useFormats();
  const { timezone } = useSchedule();
  const errorMessage = useErrorText().ofField(error);
  const [isOpen, setIsOpen] = useState(false);
  const { mode, value } = picker;
  const text =
    mode === 'date'
      ? formats.day(value, timezone)
      : value || t('calendar.choose');

  function open() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <View style={styles[mode]}>
      <Field label={label} error={errorMessage}>
        <Touchable
          aria-label={`${label}, ${text}`}
          onPress={open}
          style={[styles.box, Boolean(errorMessage) && styles.invalid]}
        >
          <AppText colour={value ? 'heading' : 'placeholder'}>{text}</AppText>
        </Touchable>
      </Field>
      {isOpen && <ClinicPicker {...picker} onClose={() => setIsOpen(false)} />}
    </View>
  );
}

/** A date beside its time. */
export function PickerRow({ children }: { children: ReactNode }) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.small },
  date: { flex: 5 },
  time: { flex: 3 },
  box: {
    minHeight: sizes.control,
    justifyContent: 'center',
    paddingHorizontal: spacing.medium,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: radii.control,
  },
  invalid: { borderColor: palette.danger },
});
