import { Group } from '@mantine/core';
import { palette } from '@molaro/client/palette';
import { useErrorText } from '@molaro/client/strings/useErrorText';
import { CircleAlert } from 'lucide-react';

/** Says why a call failed; draws nothing without an error. */
export function FailureAlert({ error }: { error: unknown }) {
  const errorText = useErrorText();
  if (!error) {
    return null;
  }
  return (
    <Group
      role="alert"
      wrap="nowrap"
      gap="xs"
      p="sm"
      bdrs="sm"
      bg={palette.dangerTile}
      c="red"
      fz="sm"
    >
      <CircleAlert size={18} />
      {errorText.ofFailure(error)}
    </Group>
  );
}
