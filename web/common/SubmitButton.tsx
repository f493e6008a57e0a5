import { Button, type ButtonProps } from '@mantine/core';
import { useIsOffline } from '@molaro/client/state/clientState';
import { FailureAlert } from './FailureAlert';

interface Props extends ButtonProps {
  submission: { isPending: boolean; error?: unknown };
}

/** A form's main button, under the reason why the last try failed. */
export function SubmitButton({ submission, disabled, ...buttonProps }: Props) {
  const isOffline = useIsOffline();
  return (
    <>
      <FailureAlert error={submission.error} />
      <Button
        type="submit"
        miw={140}
        loading={submission.isPending}
        disabled={disabled || isOffline}
        {...buttonProps}
      />
    </>
  );
}
