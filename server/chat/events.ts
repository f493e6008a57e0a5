import {
  outgoingMessageSchema,
  readRequestSchema,
} from '@molaro/core/api/chat';
import type { ClientEvents } from '@molaro/core/api/socketEvents';
import { eventHandler, type EventHandler } from '../realtime/serveSockets';
import { markConversationRead } from './markRead';
import { sendMessage } from './sendMessage';

export const chatEvents: Record<keyof ClientEvents, EventHandler> = {
  'message:send': eventHandler(
    outgoingMessageSchema,
    async (context, sender, outgoing) => ({
      message: await sendMessage(context, sender, outgoing),
    }),
  ),

  'conversation:read': eventHandler(
    readRequestSchema,
    async (context, reader, request) => {
      await markConversationRead(context, reader, request);
      return {};
    },
  ),
};
