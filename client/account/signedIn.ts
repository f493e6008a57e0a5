import type { DentistProfile, User } from '@molaro/core/api/accounts';
import { useUser } from '../state/clientState';

/** For a screen that exists only while someone is signed in. */
export function useAccount(): User {
  const user = useUser();
  if (!user) {
    throw new Error('useAccount needs a signed-in user');
  }
  return user;
}

/** For a screen that exists only for dentists. */
export function useDentistProfile(): DentistProfile {
  const { dentist } = useAccount();
  if (!dentist) {
    throw new Error('useDentistProfile needs a signed-in dentist');
  }
  return dentist;
}
