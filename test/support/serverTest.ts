import { test as plainTest } from 'vitest';
import { signUpDentist, signUpPatient, visitorOf } from './people';
import { openChat } from './sockets';
import { startWorld } from './world';

// One for each worker: starting a server takes about a second, and emptying it a few milliseconds.
let workersWorld;

/** Vitest calls this again for each `test.extend`, so only the first call starts and stops it. */
async function provideWorkersWorld({}, provide) {
  if (workersWorld) {
    return provide(workersWorld);
  }
  workersWorld = await startWorld();
  await provide(workersWorld);
  await workersWorld.stop();
}

/** Vitest's `test`, with an empty server, and a dentist, a patient and their chat for those who ask. */
export const test = plainTest.extend({
  sharedWorld: [provideWorkersWorld, { scope: 'worker' }],
  async world({ sharedWorld }, provide) {
    await provide(sharedWorld);
    await sharedWorld.reset();
  },
  visitor: ({ world }, provide) => provide(visitorOf(world)),
  dentist: async ({ world }, provide) => provide(await signUpDentist(world)),
  patient: async ({ world }, provide) => provide(await signUpPatient(world)),
  otherPatient: async ({ world }, provide) =>
    provide(
      await signUpPatient(world, {
        fullName: 'Sorina Lazăr',
        phone: '+40733000111',
      }),
    ),
  chat: async ({ world, patient, dentist }, provide) =>
    provide(await openChat(world, patient, dentist)),
});
