import * as z from 'zod';
import { MAX_MESSAGE_LENGTH } from '../limits';
import { idField, requiredText, storable } from './fields';

/** GET /conversations/:id/messages lists these, newest first. */
export const messageSchema = z.object({
  /** Chosen by the sender, and unique only together with `senderId`. */
  id: z.string(),
  conversationId: z.string(),
  /** Counts up from 1 within a conversation. It gives the order, and shows a gap. */
  sequence: z.number(),
  senderId: z.string(),
  senderName: z.string(),
  body: z.string(),
  sentAt: z.string(),
  readAt: z.string().nullable(),
});
export type Message = z.output<typeof messageSchema>;

/**
 * GET /conversations lists these, latest first, and GET /conversations/:id gives one.
 * So do PUT and DELETE /conversations/:id/block.
 */
export const conversationSchema = z.object({
  id: z.string(),
  dentistId: z.string(),
  patientId: z.string(),
  /** The other party. */
  counterpart: z.object({
    id: z.string(),
    name: z.string(),
    deleted: z.boolean(),
    clinicName: z.string().nullable(),
  }),
  /** The clinic's. */
  timezone: z.string(),
  unread: z.number(),
  lastMessageAt: z.string().nullable(),
  lastMessage: messageSchema.nullable(),
  blockedByMe: z.boolean(),
  blockedByCounterpart: z.boolean(),
});
export type Conversation = z.output<typeof conversationSchema>;

/** POST /conversations. A patient sends `dentistId`, and a dentist `patientId`. */
export const newConversationBody = z.object({
  dentistId: idField.optional(),
  patientId: idField.optional(),
});
export type NewConversationBody = z.output<typeof newConversationBody>;

export const reportReasons = [
  'abuse',
  'spam',
  'impersonation',
  'other',
] as const;

/** POST /conversations/:id/report, which answers with 204. */
export const reportBody = z.object({ reason: z.enum(reportReasons) });
export type ReportBody = z.output<typeof reportBody>;

/** The `message:send` event. */
export const outgoingMessageSchema = z.object({
  id: z.string().min(1).max(64).check(storable),
  conversationId: idField,
  body: requiredText(MAX_MESSAGE_LENGTH),
});
export type OutgoingMessage = z.output<typeof outgoingMessageSchema>;

/** The `conversation:read` event, to the server. */
export const readRequestSchema = z.object({
  conversationId: idField,
  /** The last message that the reader has on screen; all of them, when left out. */
  sequence: z.int32().min(0).optional(),
});
export type ReadRequest = z.output<typeof readRequestSchema>;
