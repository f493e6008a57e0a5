import { palette } from '@molaro/client/palette';
import { clinicDateOf, clinicTimeOf, instantOf } from '@molaro/core/clinicTime';
import { useState } from 'react';
import { PickerSheet } from '../../../src/services/dateTimePicker/PickerSheet';
import type { DateTimePickerProps } from '../../../src/services/deviceServices';

export function HtmlDateTimePicker(props: DateTimePickerProps) {
  const { mode, value, timeZoneName } = props;
  const [draft, setDraft] = useState({
    date: clinicDateOf(value, timeZoneName),
    time: clinicTimeOf(value, timeZoneName),
  });

  return (
    <PickerSheet
      {...props}
      onConfirm={() =>
        props.onConfirm(
          new Date(instantOf(draft.date, draft.time, timeZoneName)),
        )
      }
    >
      <input
        type={mode}
        defaultValue={draft[mode]}
        required
        onChange={({ target }) => {
          if (target.validity.valid) {
            setDraft({ ...draft, [mode]: target.value });
          }
        }}
        style={inputStyle}
      />
    </PickerSheet>
  );
}

const inputStyle = {
  margin: 32,
  padding: 12,
  border: `1px solid ${palette.border}`,
  borderRadius: 8,
  font: '18px Cairo-Regular',
};
