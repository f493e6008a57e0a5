import rateLimit from '@fastify/rate-limit';
import { MINUTE } from '@molaro/core/time';
import type { FastifyRequest } from 'fastify';
import { authenticate } from '../accounts/sessions';
import type { Context } from '../context';
import { Refusal } from '../Refusal';
import type { Api } from './api';

// A whole practice shares one account.
const REQUESTS_A_MINUTE_PER_ACCOUNT_AND_ROUTE = 12_000;
// Thousands of phones can share one carrier address.
const PUBLIC_REQUESTS_A_MINUTE_PER_ADDRESS = 60_000;

const isPublic = (request: FastifyRequest) =>
  request.routeOptions.config.access === 'public';

/** Checks who is calling, then how often, before any body is read. */
export async function guardRoutes(api: Api, context: Context): Promise<void> {
  api.decorateRequest('caller');

  api.addHook('onRequest', async (request, reply) => {
    // Replies hold health data or free slots: neither may linger in a cache.
    reply.header('cache-control', 'no-store');
    const { access } = request.routeOptions.config;
    if (access === 'public') {
      return;
    }
    const token = request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
    request.caller = await authenticate(context, token);
    if (access && request.caller.role !== access) {
      throw new Refusal('wrong_role');
    }
  });

  await api.register(rateLimit, {
    timeWindow: MINUTE,
    keyGenerator: request =>
      isPublic(request)
        ? request.ip
        : `${request.caller.id} ${request.routeOptions.url}`,
    max: request =>
      isPublic(request)
        ? PUBLIC_REQUESTS_A_MINUTE_PER_ADDRESS
        : REQUESTS_A_MINUTE_PER_ACCOUNT_AND_ROUTE,
    errorResponseBuilder: () => new Refusal('too_often'),
  });
}
