import { chatEvents } from '@molaro/server/chat/events';
import {
  buildScene,
  callRoute,
  eventTable,
  routeTable,
  validInput,
} from '../support/routeTable';
import { expect } from 'vitest';
import { ok } from '../support/http';
import { test } from '../support/serverTest';
import { connectSocket } from '../support/sockets';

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

test.for(Object.keys(routeTable))(
  '%s answers only those it is meant for',
  async (route, { world }) => {
    const scene = await buildScene(world);
    const outcomes = [];
    for (const caller of Object.values(scene.people)) {
      const { status } = await callRoute(
        route,
        caller,
        validInput(route, scene, caller),
      );
      outcomes.push(status < 300 ? 'ok' : status);
    }
    expect(outcomes).toEqual(routeTable[route].access);
  },
);

test.for(['strangePatient', 'strangeDentist'])(
  'nothing that a %s can read mentions the patient or their records',
  async (name, { world }) => {
    const scene = await buildScene(world);
    const stranger = scene.people[name];
    const {
      dentists,
      'visit-types': visitTypes,
      ...privateRecords
    } = scene.records;

    const reads = Object.keys(routeTable).filter(route =>
      route.startsWith('GET'),
    );
    const replies = await Promise.all(
      reads.map(route =>
        callRoute(route, stranger, validInput(route, scene, stranger)),
      ),
    );

    const privateIds = Object.values(privateRecords).map(({ id }) => id);
    expect(JSON.stringify(replies)).not.toMatch(
      new RegExp(privateIds.join('|')),
    );
  },
);

test('a visitor cannot open a socket', async ({ world, visitor }) => {
  await expect(connectSocket(world, visitor)).rejects.toMatchObject({
    data: { code: 'not_signed_in' },
  });
});

test.for(Object.keys(eventTable))(
  '%s is taken only from the two parties',
  async (event, { world }) => {
    const scene = await buildScene(world);
    const { visitor, ...signedIn } = scene.people;
    const outcomes = [];
    for (const person of Object.values(signedIn)) {
      const { socket } = await connectSocket(world, person);
      const { error } = await socket.emitWithAck(
        event,
        eventTable[event](scene),
      );
      outcomes.push(error?.code ?? 'ok');
    }
    expect(outcomes).toEqual(['not_found', 'not_found', 'ok', 'ok']);
  },
);
