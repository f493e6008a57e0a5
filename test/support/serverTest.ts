import { test as plainTest } from 'vitest';
import { signUpDentist, signUpPatient, visitorOf } from './people';
import { startWorld } from './world';

/** Vitest's `test`, with an empty server, and a dentist and a patient for those who ask. */
export const test = plainTest.extend({
  sharedWorld: [
    async ({}, provide) => {
      const world = await startWorld();
      await provide(world);
      await world.stop();
    },
    { scope: 'file' },
  ],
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
});
