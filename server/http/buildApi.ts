import helmet from '@fastify/helmet';
import Fastify, { LogController, type FastifyBaseLogger } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { compile, type ZodType } from 'zod';
import type { Context } from '../context';
import { badInput } from '../Refusal';
import type { Api } from './api';
import { replyWithError } from './errorReplies';
import { guardRoutes } from './guards';
import { describeRoutes } from './openApi';
import { addRoutes } from './routes';
import { serveWebClient } from './webClient';

const MAX_BODY_BYTES = 64 * 1024;

export async function buildApi(context: Context): Promise<Api> {
  const { settings } = context;
  const loggerInstance: FastifyBaseLogger = context.logger;
  const api = Fastify({
    loggerInstance,
    // Its lines hold the query string, and with it a patient's position or search.
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_BODY_BYTES,
    trustProxy: settings.trustProxy,
    frameworkErrors: replyWithError,
    return503OnClosing: false,
  }).withTypeProvider<ZodTypeProvider>();

  api.setValidatorCompiler<ZodType>(({ schema }) => input => {
    const parsed = schema.safeParse(input);
    return parsed.success
      ? { value: parsed.data }
      : { error: badInput(parsed.error) };
  });
  // A reply holds only what its schema names.
  api.setSerializerCompiler<ZodType>(({ schema }) => {
    const replySchema = compile(schema);
    return reply => JSON.stringify(replySchema.parse(reply));
  });
  api.setErrorHandler(replyWithError);
  acceptEmptyJsonBodies(api);

  api.addHook('onResponse', async (request, reply) => {
    request.log.info({
      method: request.method,
      route: request.routeOptions.url,
      status: reply.statusCode,
      milliseconds: Math.round(reply.elapsedTime),
    });
  });

  await api.register(helmet, {
    contentSecurityPolicy: {
      // TLS is the proxy's job. Upgrading here would break a server that is tried without one.
      directives: { upgradeInsecureRequests: null },
    },
  });
  await serveWebClient(api, settings.webRoot);
  await api.register(async (guarded: Api) => {
    await guardRoutes(guarded, context);
    await describeRoutes(guarded);
    addRoutes(guarded, context);
  });
  return api;
}

/** Many clients send the JSON content type on every call, with a body or without. */
function acceptEmptyJsonBodies(api: Api): void {
  const parseJson = api.getDefaultJsonParser('error', 'error');
  api.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => parseJson(request, body || '{}', done),
  );
}
