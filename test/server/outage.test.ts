import { expect } from 'vitest';
import { visitorOf } from '../support/people';
import { test } from '../support/serverTest';
import { tryRequest } from '../support/visits';
import { startWorld } from '../support/world';

/** Some seconds after an outage a server drops its sockets, which must not hit a later test. */
const outageTest = test.extend({
  async world({}, provide) {
    const world = await startWorld();
    await provide(world);
    await world.stop();
  },
});

async function takeDatabaseAway(world) {
  await world.database.allowConnections(false);
  await world.database.dropConnections();
}

async function bringDatabaseBack(world) {
  await world.database.allowConnections(true);
  await expect
    .poll(async () => (await visitorOf(world).get('/health')).status)
    .toBe(200);
}

outageTest(
  'while PostgreSQL is away, a signed-in call is a 503 rather than a 401',
  async ({ world, patient }) => {
    await takeDatabaseAway(world);
    const { status } = await patient.get('/me');
    await bringDatabaseBack(world);
    expect(status).toBe(503);
  },
);

outageTest(
  'once PostgreSQL is back, the server takes bookings without a restart',
  async ({ world, patient, dentist }) => {
    await takeDatabaseAway(world);
    await bringDatabaseBack(world);
    expect(
      (await tryRequest(patient, dentist, '2027-02-01 10:00')).status,
    ).toBe(201);
  },
);
