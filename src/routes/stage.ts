import { useUser } from '@molaro/client/state/clientState';
import type { Role } from '@molaro/core/vocabulary';

/** Decides which screens exist. A `newcomer` is signed in, but has no role yet. */
export type Stage = 'visitor' | 'newcomer' | Role;

export function useStage(): Stage {
  const user = useUser();
  return user ? (user.role ?? 'newcomer') : 'visitor';
}
