import { Button, type ButtonProps } from '@mantine/core';
import { useIsOffline } from '@molaro/client/state/clientState';

export function SubmitButton({ disabled, ...buttonProps }: ButtonProps) {
  const isOffline = useIsOffline();
  return (
    <Button
      type="submit"
      ml="auto"
      miw={140}
      disabled={disabled || isOffline}
      {...buttonProps}
    />
  );
}
