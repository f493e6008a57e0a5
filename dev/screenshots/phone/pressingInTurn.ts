import type { ParseKeys } from 'i18next';
import type { Stage } from './scene';

/** Presses the buttons whose names begin with these strings. */
export function pressingInTurn(...keys: ParseKeys[]) {
  return async ({ press, t }: Stage) => {
    for (const key of keys) {
      await press(new RegExp(`^${t(key)}`));
    }
  };
}
