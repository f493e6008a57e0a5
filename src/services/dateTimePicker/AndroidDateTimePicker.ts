import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import type { DateTimePickerProps } from '../deviceServices';

const MONDAY = 1;

/** Opens the dialog once: the library's component resets it whenever a callback changes. */
export function AndroidDateTimePicker(props: DateTimePickerProps) {
  const { mode } = props;
  const confirm = useEffectEvent((value: Date) => props.onConfirm(value));
  const cancel = useEffectEvent(() => props.onCancel());
  const open = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value: props.value,
      timeZoneName: props.timeZoneName,
      minuteInterval: props.minuteInterval,
      is24Hour: true,
      firstDayOfWeek: MONDAY,
      positiveButton: { label: props.confirmLabel },
      negativeButton: { label: props.cancelLabel },
      onValueChange: (_event, value) => confirm(value),
      onDismiss: () => cancel(),
      onError: () => cancel(),
    }),
  );

  useEffect(() => {
    open();
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
}
