import { Stack } from '@mantine/core';
import type { SubmitEventHandler, ReactNode } from 'react';

interface Props {
  onSubmit: SubmitEventHandler;
  children: ReactNode;
}

/** A column of fields. The browser's own checks are off, since they speak the browser's language. */
export function Form({ onSubmit, children }: Props) {
  return (
    <form noValidate onSubmit={onSubmit}>
      <Stack>{children}</Stack>
    </form>
  );
}
