import serveStatic from '@fastify/static';
import { join } from 'node:path';
import { notFound } from '../Refusal';
import type { Api } from './api';

/** A path under /app/ that names no file is one of the web client's own pages. */
const WEB_PAGE = /^\/app\/[^.?]*(\?|$)/;

export async function serveWebClient(api: Api, webRoot: string): Promise<void> {
  await api.register(serveStatic, {
    root: webRoot,
    prefix: '/app',
    redirect: true,
    suppressWarning: true,
  });
  // A built file's name holds a hash of its content, so it never changes.
  await api.register(serveStatic, {
    root: join(webRoot, 'assets'),
    prefix: '/app/assets/',
    immutable: true,
    maxAge: '1y',
    decorateReply: false,
    suppressWarning: true,
  });

  api.get('/', (_, reply) => reply.redirect('/app/'));

  api.setNotFoundHandler((request, reply) => {
    if (request.method === 'GET' && WEB_PAGE.test(request.url)) {
      return reply.sendFile('index.html');
    }
    return reply.code(404).send(notFound().reply);
  });
}
