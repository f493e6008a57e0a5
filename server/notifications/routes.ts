import { idParams } from '@molaro/core/api/fields';
import {
  countersSchema,
  notificationSchema,
} from '@molaro/core/api/notifications';
import { pageOf, pageQuery } from '@molaro/core/api/pages';
import { partyOf } from '../accounts/caller';
import { makeChange } from '../change';
import type { Context } from '../context';
import { noContent, type Api } from '../http/api';
import { listEntries, loadCounters, markEntryRead } from './entries';
import { markEntriesRead } from './markEntriesRead';

export function notificationRoutes(api: Api, context: Context): void {
  api.get(
    '/notifications',
    {
      schema: {
        summary: 'In-app notifications, newest first',
        querystring: pageQuery,
        response: { 200: pageOf(notificationSchema) },
      },
    },
    ({ caller, query }) => listEntries(context.database, caller.id, query),
  );

  api.post(
    '/notifications/read',
    { schema: { summary: 'Mark all as read', response: noContent } },
    async ({ caller }, reply) => {
      await makeChange(context, change => markEntriesRead(change, caller.id));
      return reply.code(204).send();
    },
  );

  api.post(
    '/notifications/:id/read',
    {
      schema: {
        summary: 'Mark one as read',
        params: idParams,
        response: noContent,
      },
    },
    async ({ caller, params }, reply) => {
      await markEntryRead(context, caller.id, params.id);
      return reply.code(204).send();
    },
  );

  api.get(
    '/counters',
    {
      schema: {
        summary: 'Unread notifications and messages, and waiting requests',
        response: { 200: countersSchema },
      },
    },
    ({ caller }) => loadCounters(context, partyOf(caller)),
  );
}
