import { expect } from 'vitest';
import {
  callRoute,
  outcomesOf,
  routeTable,
  validInput,
} from '../support/routeTable';
import { buildScene } from '../support/scene';
import { test } from '../support/serverTest';

const reads = Object.keys(routeTable).filter(route => route.startsWith('GET'));

/** Reading changes nothing, so these tests share one scene. */
const readTest = test.extend({
  scene: [
    async ({ sharedWorld }, provide) => {
      await provide(await buildScene(sharedWorld));
      await sharedWorld.reset();
    },
    { scope: 'file' },
  ],
});

readTest.for(reads)(
  '%s answers only those it is meant for',
  async (route, { scene }) => {
    expect(await outcomesOf(route, scene)).toEqual(routeTable[route].access);
  },
);

readTest.for(['strangePatient', 'strangeDentist'])(
  'nothing that a %s can read mentions the patient or their records',
  async (name, { scene }) => {
    const stranger = scene.people[name];
    const {
      dentists,
      'visit-types': visitTypes,
      ...privateRecords
    } = scene.records;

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
