import { Button, type ButtonProps } from '@mantine/core';
import type { Submission } from '@molaro/client/account/useSubmission';
import { useIsOffline } from '@molaro/client/state/clientState';
import { FailureAlert } from '../common/FailureAlert';

interface Props extends ButtonProps {
  submission: Submission;
}

/** A form's main button, under the reason why the last try failed. */
export function SubmitButton({ submission, ...buttonProps }: Props) {
  const isOffline = useIsOffline();
  return (
    <>
      <FailureAlert error={submission.error} />
      <Button
        type="submit"
        loading={submission.isPending}
        disabled={isOffline}
        {...buttonProps}
      />
    </>
  );
}
