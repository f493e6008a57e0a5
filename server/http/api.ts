import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import * as z from 'zod';
import type { Caller } from '../accounts/caller';

export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

export const noContent = { 204: z.undefined().describe('Done') };

declare module 'fastify' {
  interface FastifyContextConfig {
    /** A route that doesn't say is for anyone who is signed in. */
    access?: 'public' | 'patient' | 'dentist';
  }

  interface FastifyRequest {
    /** Not set on public routes. */
    caller: Caller;
  }
}
