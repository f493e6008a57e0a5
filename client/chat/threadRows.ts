import type { Conversation, Message } from '@molaro/core/api/chat';
import { clinicDateOf, clinicTimeOf } from '@molaro/core/clinicTime';
import type { OutboxEntry } from './outboxSlice';

type Delivery = 'waiting' | 'failed' | 'sent' | 'read';

/** One bubble. */
export interface ThreadRow {
  /** Stays the same when a waiting message is sent. */
  key: string;
  messageId: string;
  body: string;
  /** The clinic date; today for a message that isn't sent. */
  date: string;
  isFirstOfDay: boolean;
  /** Null until it is sent. */
  time: string | null;
  /** Null for the other party's messages. */
  delivery: Delivery | null;
  refusal: string | null;
}

interface Thread {
  conversation: Conversation;
  /** Newest first. */
  messages: Message[];
  /** Oldest first. */
  unsent: OutboxEntry[];
  today: string;
}

/** The server's messages, oldest first, and then those that are still on this device. */
export function threadRows({
  conversation,
  messages,
  unsent,
  today,
}: Thread): ThreadRow[] {
  const sentRows = messages
    .map(message => sentRow(message, conversation))
    .reverse();
  // A message can be stored, and fetched, before its acknowledgement gets through.
  const unsentRows = unsent
    .map(entry => unsentRow(entry, today))
    .filter(row => !sentRows.some(({ key }) => key === row.key));

  return [...sentRows, ...unsentRows].map((row, index, rows) => ({
    ...row,
    isFirstOfDay: row.date !== rows[index - 1]?.date,
  }));
}

export function deliveryOfUnsent({ refusal }: OutboxEntry): Delivery {
  return refusal === null ? 'waiting' : 'failed';
}

function sentRow(message: Message, { counterpart, timezone }: Conversation) {
  const delivery: Delivery = message.readAt === null ? 'sent' : 'read';
  return {
    ...contentOf(message),
    date: clinicDateOf(message.sentAt, timezone),
    time: clinicTimeOf(message.sentAt, timezone),
    delivery: message.senderId === counterpart.id ? null : delivery,
    refusal: null,
  };
}

function unsentRow(entry: OutboxEntry, today: string) {
  return {
    ...contentOf(entry),
    date: today,
    time: null,
    delivery: deliveryOfUnsent(entry),
    refusal: entry.refusal,
  };
}

function contentOf({ id, senderId, body }: Message | OutboxEntry) {
  return { key: `${senderId}/${id}`, messageId: id, body };
}
