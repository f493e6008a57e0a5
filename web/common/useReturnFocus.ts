import { useEffect, useState } from 'react';

/** Mantine returns the focus from a dialog that closes, but not from one that unmounts. */
export function useReturnFocus(): void {
  const [opener] = useState(() => document.activeElement);
  useEffect(
    () => () => {
      if (opener instanceof HTMLElement) {
        opener.focus({ preventScroll: true });
      }
    },
    [opener],
  );
}
