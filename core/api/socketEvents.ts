import type { AppointmentStatus } from '../vocabulary';
import type { Message, OutgoingMessage, ReadRequest } from './chat';
import type { ErrorReply } from './errorReply';
import type { NotificationLink } from './notifications';

// Events arrive at most once and in any order, so clients refetch on every connect.
// A refused connection's error has an ErrorReply as its `data`.

export interface Push {
  title: string;
  body: string;
  data: NotificationLink & { notificationId?: string };
}

export interface ReadMark {
  conversationId: string;
  readerId: string;
  /** The other party's messages up to this one are read. */
  sequence: number;
  readAt: string;
}

export type SendResult = { message: Message } | { error: ErrorReply };

/** What the server announces to every device of a user, after the change has committed. */
export interface Announcements {
  'appointment:changed': {
    id: string;
    status: AppointmentStatus;
    version: number;
  };
  /** A block, a held time or an offer came or went. */
  'calendar:changed': { dentistId: string };
  'message:new': Message;
  'conversation:read': ReadMark;
  /** Blocked, unblocked, or its other party left. */
  'conversation:changed': { conversationId: string };
  'notification:new': NotificationLink & { id: string };
  /** Read on another device; without `id`, several at once. */
  'notification:read': { id?: string };
  /** The profile or the preferences were saved on another device. */
  'account:changed': { id: string };
}

export type ServerEvents = {
  [Name in keyof Announcements]: (payload: Announcements[Name]) => void;
} & {
  push: (push: Push, acknowledge: () => void) => void;
};

export interface ClientEvents {
  'message:send': (
    message: OutgoingMessage,
    acknowledge: (result: SendResult) => void,
  ) => void;
  'conversation:read': (
    request: ReadRequest,
    acknowledge: (result: { error?: ErrorReply }) => void,
  ) => void;
}
