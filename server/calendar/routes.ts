import {
  blockBody,
  blockSchema,
  calendarQuery,
  calendarSchema,
} from '@molaro/core/api/calendar';
import { idParams } from '@molaro/core/api/fields';
import type { Context } from '../context';
import { noContent, type Api } from '../http/api';
import { blockTime, removeBlock } from './blocks';
import { loadCalendar } from './loadCalendar';

const config = { access: 'dentist' } as const;

export function calendarRoutes(api: Api, context: Context): void {
  api.get(
    '/calendar',
    {
      config,
      schema: {
        summary: 'The dentist’s appointments, blocks and held times',
        querystring: calendarQuery,
        response: { 200: calendarSchema },
      },
    },
    ({ caller, query }) => loadCalendar(context, caller.id, query),
  );

  api.post(
    '/blocks',
    {
      config,
      schema: {
        summary: 'Block time',
        body: blockBody,
        response: { 201: blockSchema },
      },
    },
    async ({ caller, body }, reply) =>
      reply.code(201).send(await blockTime(context, caller.id, body)),
  );

  api.delete(
    '/blocks/:id',
    {
      config,
      schema: {
        summary: 'Remove a block',
        params: idParams,
        response: noContent,
      },
    },
    async ({ caller, params }, reply) => {
      await removeBlock(context, caller.id, params.id);
      return reply.code(204).send();
    },
  );
}
