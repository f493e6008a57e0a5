import swagger from '@fastify/swagger';
import { errorReplySchema } from '@molaro/core/api/errorReply';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import manifest from '../package.json';
import type { Api } from './api';

/** Call it before adding the routes that it should describe. */
export async function describeRoutes(api: Api): Promise<void> {
  await api.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Molaro', version: manifest.version },
      components: {
        securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } },
      },
    },
    transform: route =>
      jsonSchemaTransform({
        ...route,
        schema: {
          ...route.schema,
          security:
            route.route.config?.access === 'public' ? [] : [{ bearer: [] }],
          response: Object.assign(
            { default: errorReplySchema },
            route.schema.response,
          ),
        },
      }),
  });

  api.get(
    '/openapi.json',
    { config: { access: 'public' }, schema: { summary: 'This description' } },
    async () => api.swagger(),
  );
}
