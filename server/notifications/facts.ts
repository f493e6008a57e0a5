import type { AppointmentStatus } from '@molaro/core/vocabulary';

export interface AppointmentFacts {
  kind: 'request' | 'status' | 'reminder';
  status: AppointmentStatus;
  startAt: string;
  /** Set when the change moved the visit. */
  previousStartAt?: string;
}

/** What a notice says, as it stood then. It holds no name, no message text and no visit reason. */
export type Facts =
  | AppointmentFacts
  | { kind: 'message'; sequence: number }
  | { kind: 'offer'; offerId: string; startAt: string; expiresAt: string }
  | { kind: 'recall' };
