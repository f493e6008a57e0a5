import { useUser } from '@molaro/client/state/clientState';
import { lazy, Suspense, useState } from 'react';

const Toasts = lazy(async () => ({
  default: (await import('./Toasts')).Toasts,
}));

/** A visitor downloads no toasts. Once loaded they stay, to confirm that an account was deleted. */
export function LazyToasts() {
  const user = useUser();
  const [isNeeded, setIsNeeded] = useState(false);
  if (user && !isNeeded) {
    setIsNeeded(true);
  }
  return <Suspense>{isNeeded && <Toasts />}</Suspense>;
}
