import { useIsOffline } from '@molaro/client/state/clientState';
import { Button } from '../common/Button';
import { FailureNotice } from '../common/FailureNotice';

interface Props {
  label: string;
  error: unknown;
  busy: boolean;
  disabled?: boolean;
  onPress(): void;
}

export function SaveFooter({ error, disabled, ...button }: Props) {
  const isOffline = useIsOffline();
  return (
    <>
      <FailureNotice error={error} />
      <Button {...button} disabled={disabled || isOffline} />
    </>
  );
}
