import { expect } from 'vitest';
import { eventTable, outcomesOf, routeTable } from '../support/routeTable';
import { buildScene } from '../support/scene';
import { test } from '../support/serverTest';
import { connectSocket } from '../support/sockets';

const writes = Object.keys(routeTable).filter(
  route => !route.startsWith('GET'),
);

test.for(writes)(
  '%s answers only those it is meant for',
  async (route, { world }) => {
    const scene = await buildScene(world);
    expect(await outcomesOf(route, scene)).toEqual(routeTable[route].access);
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
