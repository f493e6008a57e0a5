import { request, type IncomingMessage } from 'node:http';
import { text } from 'node:stream/consumers';

// Node's `fetch` took a tenth of the server tests' time.
function send(url, options, body): Promise<IncomingMessage> {
  return new Promise((resolve, reject) =>
    request(url, options, resolve).on('error', reject).end(body),
  );
}

/** Plain HTTP calls to the server, each resolving with `{ status, body }`. */
export function callerOf(url: string, token?: string) {
  const method =
    (name: string) =>
    async (path: string, body?: unknown, moreHeaders = {}) => {
      const headers = {
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...(token && { authorization: `Bearer ${token}` }),
        ...moreHeaders,
      };
      const response = await send(
        url + path,
        { method: name, headers },
        JSON.stringify(body),
      );
      const json = await text(response);
      return {
        status: response.statusCode,
        body: json ? JSON.parse(json) : undefined,
      };
    };
  return {
    get: method('GET'),
    post: method('POST'),
    put: method('PUT'),
    patch: method('PATCH'),
    delete: method('DELETE'),
  };
}

/** The body of a call that only sets a test up, and so must succeed. */
export async function ok(call) {
  const { status, body } = await call;
  if (status >= 300) {
    throw new Error(
      `Setting up failed with ${status}: ${JSON.stringify(body)}`,
    );
  }
  return body;
}
