import {
  deviceBody,
  preferencesBody,
  profileBody,
  userSchema,
} from '@molaro/core/api/accounts';
import { passwordBody } from '@molaro/core/api/signIn';
import * as z from 'zod';
import type { Context } from '../context';
import { noContent, type Api } from '../http/api';
import { deleteAccount } from './deleteAccount';
import { registerDevice } from './devices';
import { exportData } from './exportData';
import { savePassword } from './passwords';
import { savePreferences, saveProfile } from './profile';
import { loadUser } from './users';

const response = { 200: userSchema };

export function accountRoutes(api: Api, context: Context): void {
  api.get(
    '/me',
    { schema: { summary: 'The signed-in user', response } },
    ({ caller }) => loadUser(context.database, caller.id),
  );

  api.put(
    '/me',
    { schema: { summary: 'Save the profile', body: profileBody, response } },
    ({ caller, body }) => saveProfile(context, caller.id, body),
  );

  api.patch(
    '/me/preferences',
    {
      schema: {
        summary: 'Change a preference',
        body: preferencesBody,
        response,
      },
    },
    ({ caller, body }) => savePreferences(context, caller.id, body),
  );

  api.put(
    '/me/password',
    {
      schema: {
        summary: 'Set or change the password',
        body: passwordBody,
        response: noContent,
      },
    },
    async ({ caller, body }, reply) => {
      await savePassword(context, caller, body);
      return reply.code(204).send();
    },
  );

  api.put(
    '/me/device',
    {
      schema: {
        summary: 'Register this device for pushes',
        body: deviceBody,
        response: noContent,
      },
    },
    async ({ caller, body }, reply) => {
      await registerDevice(context, caller, body);
      return reply.code(204).send();
    },
  );

  api.get(
    '/me/export',
    {
      schema: {
        summary: 'All of the caller’s own data',
        response: { 200: z.looseObject({}) },
      },
    },
    ({ caller }) => exportData(context.database, caller, context.clock.now()),
  );

  api.delete(
    '/me',
    { schema: { summary: 'Delete the account', response: noContent } },
    async ({ caller }, reply) => {
      await deleteAccount(context, caller.id);
      return reply.code(204).send();
    },
  );
}
