import { freeUp, offersTo, offerTest } from '../support/offerTest';
import { expect } from 'vitest';
import { reload, requestVisit, setStatus } from '../support/visits';

const moveTest = offerTest.extend({
  move: async ({ patient, dentist, waiting }, provide) =>
    provide(
      await requestVisit(patient, dentist, '2027-02-10 10:00', {
        replacesId: waiting.id,
      }),
    ),
});

moveTest(
  'a time that the dentist declined is not offered to the same visit',
  async ({ patient, dentist, move }) => {
    await setStatus(dentist, move, 'declined');
    expect(await offersTo(patient)).toEqual([]);
  },
);

moveTest(
  'a moved visit keeps waiting for an earlier time',
  async ({ dentist, move }) => {
    expect((await setStatus(dentist, move, 'confirmed')).wantsEarlier).toBe(
      true,
    );
  },
);

moveTest(
  'taking an earlier time withdraws the request to move',
  async ({ patient, dentist, move }) => {
    await freeUp(dentist);
    await patient.post(`/offers/${(await offersTo(patient))[0].id}/accept`);
    expect((await reload(dentist, move)).status).toBe('cancelled');
  },
);
