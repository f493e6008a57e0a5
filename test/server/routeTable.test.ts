import { chatEvents } from '@molaro/server/chat/events';
import { expect } from 'vitest';
import { ok } from '../support/http';
import { eventTable, routeTable } from '../support/routeTable';
import { test } from '../support/serverTest';

test('every route has a row in the table', async ({ visitor }) => {
  const { paths } = await ok(visitor.get('/openapi.json'));
  const routes = Object.keys(paths).flatMap(path =>
    Object.keys(paths[path]).map(method => `${method.toUpperCase()} ${path}`),
  );
  expect(Object.keys(routeTable).sort()).toEqual(routes.sort());
});

test('every socket event has a row in the table', () => {
  expect(Object.keys(eventTable)).toEqual(Object.keys(chatEvents));
});
