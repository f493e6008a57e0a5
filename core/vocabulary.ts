export const roles = ['patient', 'dentist'] as const;
export type Role = (typeof roles)[number];

export const languages = ['en', 'ro'] as const;
export type Language = (typeof languages)[number];

export const appointmentStatuses = [
  'requested',
  'confirmed',
  'declined',
  'cancelled',
  'completed',
  'no_show',
] as const;
export type AppointmentStatus = (typeof appointmentStatuses)[number];

/** An active appointment holds its time. Every other status is final. */
export function isActive(status: AppointmentStatus): boolean {
  return status === 'requested' || status === 'confirmed';
}

/** Replies give this in place of a name, beside `deleted: true`, by which clients translate it. */
export const DELETED_USER_NAME = 'Deleted user';
