import { useEffect, useState } from 'react';

const TYPING_PAUSE = 250;

/** The text as it stood when typing last paused, so that not every keystroke calls the server. */
export function usePausedText(typed: string): string {
  const [paused, setPaused] = useState(typed);

  useEffect(() => {
    const timer = setTimeout(() => setPaused(typed), TYPING_PAUSE);
    return () => clearTimeout(timer);
  }, [typed]);

  return paused;
}
