import { idParams } from '@molaro/core/api/fields';
import { pageOf } from '@molaro/core/api/pages';
import { familyMemberBody, familyMemberSchema } from '@molaro/core/api/family';
import type { Context } from '../context';
import { onlyPage } from '../db/paging';
import { noContent, type Api } from '../http/api';
import {
  addFamilyMember,
  editFamilyMember,
  listFamily,
  removeFamilyMember,
} from './familyMembers';

const config = { access: 'patient' } as const;

export function familyRoutes(api: Api, context: Context): void {
  api.get(
    '/family-members',
    {
      config,
      schema: {
        summary: 'The relatives that the patient books for',
        response: { 200: pageOf(familyMemberSchema) },
      },
    },
    async ({ caller }) =>
      onlyPage(await listFamily(context.database, caller.id)),
  );

  api.post(
    '/family-members',
    {
      config,
      schema: {
        summary: 'Add a family member',
        body: familyMemberBody,
        response: { 201: familyMemberSchema },
      },
    },
    async ({ caller, body }, reply) =>
      reply.code(201).send(await addFamilyMember(context, caller.id, body)),
  );

  api.put(
    '/family-members/:id',
    {
      config,
      schema: {
        summary: 'Edit a family member',
        params: idParams,
        body: familyMemberBody,
        response: { 200: familyMemberSchema },
      },
    },
    ({ caller, params, body }) =>
      editFamilyMember(context, caller.id, params.id, body),
  );

  api.delete(
    '/family-members/:id',
    {
      config,
      schema: {
        summary: 'Remove a family member',
        params: idParams,
        response: noContent,
      },
    },
    async ({ caller, params }, reply) => {
      await removeFamilyMember(context.database, caller.id, params.id);
      return reply.code(204).send();
    },
  );
}
