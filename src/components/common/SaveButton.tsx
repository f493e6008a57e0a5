import { useIsOffline } from '@molaro/client/state/clientState';
import { Button } from './Button';
import { FailureNotice } from './FailureNotice';

interface Props {
  label: string;
  error: unknown;
  busy: boolean;
  disabled?: boolean;
  onPress(): void;
}

/** A form's main button, under the reason why the last try failed. */
export function SaveButton({ error, disabled, ...button }: Props) {
  const isOffline = useIsOffline();
  return (
    <>
      <FailureNotice error={error} />
      <Button {...button} disabled={disabled || isOffline} />
    </>
  );
}
