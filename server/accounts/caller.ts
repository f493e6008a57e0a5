import type { Role } from '@molaro/core/vocabulary';
import { Refusal } from '../Refusal';

/** Whoever holds the bearer token. */
export interface Caller {
  id: string;
  role: Role | null;
  sessionId: string;
}

/** A user with a role, who can be one side of an appointment or a conversation. */
export interface Party {
  id: string;
  role: Role;
}

export function partyOf({ id, role }: Caller): Party {
  if (!role) {
    throw new Refusal('wrong_role', { message: 'Save your profile first' });
  }
  return { id, role };
}

/** The column that names this party in appointments and conversations. */
export function partyColumn({ role }: Party) {
  return role === 'dentist' ? 'dentistId' : 'patientId';
}
