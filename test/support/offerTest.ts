import { ok } from './http';
import { signUpDentist } from './people';
import { test } from './serverTest';
import { confirmedVisit, setStatus, walkInVisit } from './visits';

export const EARLY = '2027-02-01 10:00';

/** The dentist offers earlier times, and the patient is waiting with a visit on 15 February. */
export const offerTest = test.extend({
  dentist: async ({ world }, provide) =>
    provide(await signUpDentist(world, { offersEarlierTimes: true })),
  waiting: [
    async ({ patient, dentist }, provide) =>
      provide(await waitingVisit(patient, dentist, '2027-02-15 10:00')),
    { auto: true },
  ],
});

export async function waitingVisit(patient, dentist, when) {
  const { id } = await confirmedVisit(patient, dentist, when);
  return ok(patient.patch(`/appointments/${id}`, { wantsEarlier: true }));
}

export async function freeUp(dentist, when = EARLY) {
  await setStatus(dentist, await walkInVisit(dentist, when), 'cancelled');
}

export async function offersTo(patient) {
  return (await ok(patient.get('/offers'))).items;
}
