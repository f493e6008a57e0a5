import { useEffect, useState } from 'react';
import { useClient } from './clientContext';

const TICK = 15_000;

/** The time, kept fresh, for what depends on it: a now line, a button that expires. */
export function useNow(): Date {
  const { clock } = useClient();
  const [now, setNow] = useState(() => clock.now());

  useEffect(() => {
    const timer = setInterval(() => setNow(clock.now()), TICK);
    return () => clearInterval(timer);
  }, [clock]);

  return now;
}
