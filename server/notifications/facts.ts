import type { AppointmentStatus } from '@molaro/core/vocabulary';

export interface RelatedTimes {
  /** Set when the change moved the visit. */
  previousStartAt?: string;
  /** Set when a request to move came to nothing, and the visit keeps this time. */
  standingStartAt?: string;
}

export interface AppointmentFacts extends RelatedTimes {
  kind: 'request' | 'status' | 'reminder';
  status: AppointmentStatus;
  startAt: string;
}

/** What a notice says, as it stood then. It holds no name, no message text and no visit reason. */
export type Facts =
  | AppointmentFacts
  | { kind: 'message'; sequence: number }
  | { kind: 'offer'; offerId: string; startAt: string; expiresAt: string }
  | { kind: 'recall' };
