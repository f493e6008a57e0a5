import {
  conversationSchema,
  messageSchema,
  newConversationBody,
  reportBody,
} from '@molaro/core/api/chat';
import { idParams } from '@molaro/core/api/fields';
import { pageOf, pageQuery } from '@molaro/core/api/pages';
import { HOUR } from '@molaro/core/time';
import { partyOf } from '../accounts/caller';
import type { Context } from '../context';
import { noContent, type Api } from '../http/api';
import {
  listConversations,
  listMessages,
  openConversation,
} from './conversations';
import { loadConversation } from './conversationView';
import { reportConversation, setBlocked } from './safety';

const response = { 200: conversationSchema };

export function chatRoutes(api: Api, context: Context): void {
  const { database } = context;

  api.post(
    '/conversations',
    {
      schema: {
        summary: 'Find or start a conversation',
        body: newConversationBody,
        response,
      },
    },
    ({ caller, body }) => openConversation(context, partyOf(caller), body),
  );

  api.get(
    '/conversations',
    {
      schema: {
        summary: 'The caller’s conversations, latest first',
        querystring: pageQuery,
        response: { 200: pageOf(conversationSchema) },
      },
    },
    ({ caller, query }) => listConversations(database, partyOf(caller), query),
  );

  api.get(
    '/conversations/:id',
    { schema: { summary: 'One conversation', params: idParams, response } },
    ({ caller, params }) =>
      loadConversation(database, partyOf(caller), params.id),
  );

  api.get(
    '/conversations/:id/messages',
    {
      schema: {
        summary: 'Messages, newest first',
        params: idParams,
        querystring: pageQuery,
        response: { 200: pageOf(messageSchema) },
      },
    },
    ({ caller, params, query }) =>
      listMessages(database, partyOf(caller), params.id, query),
  );

  api.put(
    '/conversations/:id/block',
    {
      schema: { summary: 'Block the conversation', params: idParams, response },
    },
    ({ caller, params }) =>
      setBlocked(context, partyOf(caller), params.id, true),
  );

  api.delete(
    '/conversations/:id/block',
    {
      schema: {
        summary: 'Lift the caller’s block',
        params: idParams,
        response,
      },
    },
    ({ caller, params }) =>
      setBlocked(context, partyOf(caller), params.id, false),
  );

  api.post(
    '/conversations/:id/report',
    {
      config: { rateLimit: { max: 20, timeWindow: HOUR } },
      schema: {
        summary: 'Report the other party to support',
        params: idParams,
        body: reportBody,
        response: noContent,
      },
    },
    async ({ caller, params, body }, reply) => {
      await reportConversation(context, partyOf(caller), params.id, body);
      return reply.code(204).send();
    },
  );
}
