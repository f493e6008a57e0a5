import { TextInput } from '@mantine/core';
import type { ComponentProps } from 'react';

/** Plain text, since the browser's own time field may count in AM and PM. */
export function TimeInput(props: ComponentProps<typeof TextInput>) {
  return (
    <TextInput
      placeholder="--:--"
      autoComplete="off"
      maxLength={5}
      {...props}
    />
  );
}
