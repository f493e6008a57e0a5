/** Plain HTTP calls to the server, each resolving with `{ status, body }`. */
export function callerOf(url: string, token?: string) {
  const method =
    (name: string) =>
    async (path: string, body?: unknown, headers = {}) => {
      const response = await fetch(url + path, {
        method: name,
        body: JSON.stringify(body),
        headers: {
          ...(body !== undefined && { 'content-type': 'application/json' }),
          ...(token && { authorization: `Bearer ${token}` }),
          ...headers,
        },
      });
      const text = await response.text();
      return {
        status: response.status,
        body: text ? JSON.parse(text) : undefined,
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
