import type { NotificationLink } from '@molaro/core/api/notifications';

export type LinkTarget =
  | { opens: 'conversation'; conversationId: string }
  | { opens: 'appointment'; appointmentId: string }
  | { opens: 'freeTimes'; dentistId: string; familyMemberId?: string };

/** The record behind a notification. An offer is answered on its appointment; a recall invites a booking. */
export function targetOf({
  conversationId,
  appointmentId,
  dentistId,
  familyMemberId,
}: NotificationLink): LinkTarget | null {
  if (conversationId) {
    return { opens: 'conversation', conversationId };
  }
  if (appointmentId) {
    return { opens: 'appointment', appointmentId };
  }
  return dentistId ? { opens: 'freeTimes', dentistId, familyMemberId } : null;
}
