import { palette } from '@molaro/client/palette';
import NativePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import type { DateTimePickerProps } from '../deviceServices';
import { PickerSheet } from './PickerSheet';

export function IosDateTimePicker(props: DateTimePickerProps) {
  const [draft, setDraft] = useState(props.value);

  return (
    <PickerSheet {...props} onConfirm={() => props.onConfirm(draft)}>
      <NativePicker
        mode={props.mode}
        display={props.mode === 'date' ? 'inline' : 'spinner'}
        value={draft}
        timeZoneName={props.timeZoneName}
        minuteInterval={props.minuteInterval}
        // iOS takes the 24-hour clock and the week's first day from the locale.
        locale={props.language === 'en' ? 'en-GB' : props.language}
        accentColor={palette.action}
        onValueChange={(_event, value) => setDraft(value)}
      />
    </PickerSheet>
  );
}
