import type { NotificationLink } from '@molaro/core/api/notifications';
import type { Facts } from './facts';

/** Whom a notice is for, and what it is about. */
export interface Subject {
  /** Null for a walk-in, who can only be texted. */
  userId: string | null;
  dentistId: string;
  /** The patient concerned, as that dentist knows them. */
  recordId: string;
  appointmentId?: string | null;
  conversationId?: string | null;
  facts: Facts;
}

export function linkOf({
  userId,
  dentistId,
  recordId,
  appointmentId,
  conversationId,
  facts,
}: Subject): NotificationLink {
  if (facts.kind === 'recall') {
    return {
      kind: 'recall',
      dentistId,
      familyMemberId: recordId === userId ? undefined : recordId,
    };
  }
  return {
    kind: facts.kind,
    appointmentId: appointmentId ?? undefined,
    conversationId: conversationId ?? undefined,
  };
}
