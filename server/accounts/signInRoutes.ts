import { signedInSchema } from '@molaro/core/api/accounts';
import {
  codeRequestBody,
  codeVerifyBody,
  loginBody,
} from '@molaro/core/api/signIn';
import type { Context } from '../context';
import { noContent, type Api } from '../http/api';
import { sendCode, signInWithCode } from './emailCodes';
import { signInWithPassword } from './passwords';
import { endSession } from './sessions';

// These cost an email or a password hash, so one network address gets fewer a minute than of other calls.
const config = { access: 'public', rateLimit: { max: 1200 } } as const;

export function signInRoutes(api: Api, context: Context): void {
  api.post(
    '/auth/code/request',
    {
      config,
      schema: {
        summary: 'Email a sign-in code',
        body: codeRequestBody,
        response: noContent,
      },
    },
    async ({ body }, reply) => {
      await sendCode(context, body);
      return reply.code(204).send();
    },
  );

  api.post(
    '/auth/code/verify',
    {
      config,
      schema: {
        summary: 'Sign in or sign up with a code',
        body: codeVerifyBody,
        response: { 200: signedInSchema },
      },
    },
    ({ body }) => signInWithCode(context, body),
  );

  api.post(
    '/auth/login',
    {
      config,
      schema: {
        summary: 'Sign in with a password',
        body: loginBody,
        response: { 200: signedInSchema },
      },
    },
    ({ body }) => signInWithPassword(context, body),
  );

  api.post(
    '/auth/logout',
    { schema: { summary: 'End this sign-in', response: noContent } },
    async ({ caller }, reply) => {
      await endSession(context, caller);
      return reply.code(204).send();
    },
  );
}
