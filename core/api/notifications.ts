import * as z from 'zod';

const notificationKinds = [
  'request',
  'status',
  'reminder',
  'message',
  'offer',
  'recall',
] as const;
export type NotificationKind = (typeof notificationKinds)[number];

/** The record that a notification or a push opens. A recall opens its dentist's calendar. */
export const notificationLinkSchema = z.object({
  kind: z.enum(notificationKinds),
  appointmentId: z.string().optional(),
  conversationId: z.string().optional(),
  dentistId: z.string().optional(),
  familyMemberId: z.string().optional(),
});
export type NotificationLink = z.output<typeof notificationLinkSchema>;

/**
 * GET /notifications lists these, newest first, worded in the user's language.
 * POST /notifications/:id/read marks one and POST /notifications/read all; both answer with 204.
 */
export const notificationSchema = notificationLinkSchema.extend({
  id: z.string(),
  title: z.string(),
  body: z.string(),
  read: z.boolean(),
  createdAt: z.string(),
});
export type Notification = z.output<typeof notificationSchema>;

/** GET /counters: the numbers on the bell and the tabs. */
export const countersSchema = z.object({
  notifications: z.number(),
  messages: z.number(),
  /** Requests that wait for this dentist's answer; 0 for a patient. */
  requests: z.number(),
});
export type Counters = z.output<typeof countersSchema>;
