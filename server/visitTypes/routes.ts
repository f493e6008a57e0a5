import { idParams } from '@molaro/core/api/fields';
import { pageOf } from '@molaro/core/api/pages';
import { visitTypeBody, visitTypeSchema } from '@molaro/core/api/visitTypes';
import type { Context } from '../context';
import { onlyPage } from '../db/paging';
import { noContent, type Api } from '../http/api';
import {
  addVisitType,
  editVisitType,
  listVisitTypes,
  removeVisitType,
} from './visitTypes';

const config = { access: 'dentist' } as const;

export function visitTypeRoutes(api: Api, context: Context): void {
  api.get(
    '/visit-types',
    {
      config,
      schema: {
        summary: 'The dentist’s visit types',
        response: { 200: pageOf(visitTypeSchema) },
      },
    },
    async ({ caller }) =>
      onlyPage(await listVisitTypes(context.database, caller.id)),
  );

  api.post(
    '/visit-types',
    {
      config,
      schema: {
        summary: 'Add a visit type',
        body: visitTypeBody,
        response: { 201: visitTypeSchema },
      },
    },
    async ({ caller, body }, reply) =>
      reply.code(201).send(await addVisitType(context, caller.id, body)),
  );

  api.put(
    '/visit-types/:id',
    {
      config,
      schema: {
        summary: 'Edit a visit type',
        params: idParams,
        body: visitTypeBody,
        response: { 200: visitTypeSchema },
      },
    },
    ({ caller, params, body }) =>
      editVisitType(context.database, caller.id, params.id, body),
  );

  api.delete(
    '/visit-types/:id',
    {
      config,
      schema: {
        summary: 'Remove a visit type',
        params: idParams,
        response: noContent,
      },
    },
    async ({ caller, params }, reply) => {
      await removeVisitType(context.database, caller.id, params.id);
      return reply.code(204).send();
    },
  );
}
