import {
  EARLY,
  freeUp,
  offersTo,
  offerTest,
  waitingVisit,
} from '../support/offerTest';
import { describe, expect } from 'vitest';
import { ok } from '../support/http';
import { at } from '../support/times';
import {
  freeStarts,
  reload,
  setStatus,
  span,
  tryRequest,
  walkInVisit,
  overlappingPairs,
} from '../support/visits';

async function offered(patient, dentist) {
  await freeUp(dentist);
  return (await offersTo(patient))[0];
}

async function freeADay(dentist) {
  const block = await ok(dentist.post('/blocks', span(EARLY, 360)));
  await ok(dentist.delete(`/blocks/${block.id}`));
}

const accept = (patient, offer) => patient.post(`/offers/${offer.id}/accept`);

describe('accepting an offer', () => {
  offerTest(
    'moves the visit, still confirmed',
    async ({ patient, dentist, waiting }) => {
      const { body } = await accept(patient, await offered(patient, dentist));
      expect(body).toMatchObject({
        id: waiting.id,
        status: 'confirmed',
        ...span(EARLY),
      });
    },
  );

  offerTest('tells the dentist', async ({ patient, dentist }) => {
    await accept(patient, await offered(patient, dentist));
    expect((await dentist.get('/notifications')).body.items[0].body).toContain(
      'Andrei Toma took the earlier time',
    );
  });

  offerTest(
    'frees the old time for the next in line',
    async ({ patient, otherPatient, dentist, waiting }) => {
      await waitingVisit(otherPatient, dentist, '2027-02-22 10:00');
      await accept(patient, await offered(patient, dentist));
      expect(await offersTo(otherPatient)).toMatchObject([
        { startAt: waiting.startAt },
      ]);
    },
  );

  offerTest('twice gives the same reply', async ({ patient, dentist }) => {
    const offer = await offered(patient, dentist);
    const [first, second] = await Promise.all([
      accept(patient, offer),
      accept(patient, offer),
    ]);
    expect(second).toEqual({ status: 200, body: first.body });
  });

  offerTest(
    'is refused after 30 minutes',
    async ({ world, patient, dentist }) => {
      const offer = await offered(patient, dentist);
      await world.setTime(offer.expiresAt);
      expect((await accept(patient, offer)).body.code).toBe('offer_closed');
    },
  );

  offerTest.for([0, 1, 2])(
    'in a race with a request and a block (call %i first) costs nobody their visit',
    async (first, { world, patient, otherPatient, dentist, waiting }) => {
      const offer = await offered(patient, dentist);
      const calls = [
        () => accept(patient, offer),
        () => tryRequest(otherPatient, dentist, EARLY),
        () => dentist.post('/blocks', span(EARLY)),
      ];

      const replies = await Promise.all(
        [...calls.slice(first), ...calls.slice(0, first)].map(call => call()),
      );

      expect(replies.filter(({ status }) => status < 300)).toHaveLength(1);
      expect(await overlappingPairs(world)).toEqual([]);
      expect((await reload(patient, waiting)).status).toBe('confirmed');
    },
  );
});

describe('a held time', () => {
  offerTest(
    'cannot be requested by another patient',
    async ({ otherPatient, dentist }) => {
      await freeUp(dentist);
      expect((await tryRequest(otherPatient, dentist, EARLY)).status).toBe(409);
    },
  );

  offerTest(
    'is free again the moment its offer lapses',
    async ({ world, patient, dentist }) => {
      await world.setTime((await offered(patient, dentist)).expiresAt);
      expect(await freeStarts(patient, dentist, '2027-02-01')).toContain(
        at(EARLY),
      );
    },
  );

  offerTest('shows on the dentist’s calendar', async ({ dentist }) => {
    await freeUp(dentist);
    const { heldTimes } = await ok(
      dentist.get('/calendar?from=2027-02-01&to=2027-02-01'),
    );
    expect(heldTimes).toMatchObject([
      { ...span(EARLY), patientName: 'Andrei Toma' },
    ]);
  });

  offerTest(
    'that the dentist books over is withdrawn',
    async ({ patient, dentist }) => {
      const offer = await offered(patient, dentist);
      await walkInVisit(dentist, EARLY);
      expect((await accept(patient, offer)).body.code).toBe('offer_closed');
    },
  );
});

describe('an offer passes to the next in line', () => {
  offerTest(
    'when it is declined',
    async ({ patient, otherPatient, dentist }) => {
      await waitingVisit(otherPatient, dentist, '2027-02-22 10:00');
      await patient.post(
        `/offers/${(await offered(patient, dentist)).id}/decline`,
      );
      expect(await offersTo(otherPatient)).toMatchObject([span(EARLY)]);
    },
  );

  offerTest(
    'when it lapses',
    async ({ world, patient, otherPatient, dentist }) => {
      await waitingVisit(otherPatient, dentist, '2027-02-22 10:00');
      await world.setTime((await offered(patient, dentist)).expiresAt);
      await world.runJob('offers');
      expect(await offersTo(otherPatient)).toMatchObject([span(EARLY)]);
    },
  );

  offerTest(
    'when its own visit is cancelled',
    async ({ patient, otherPatient, dentist, waiting }) => {
      await waitingVisit(otherPatient, dentist, '2027-02-22 10:00');
      await freeUp(dentist);
      await setStatus(patient, waiting, 'cancelled');
      expect(await offersTo(otherPatient)).toMatchObject([span(EARLY)]);
    },
  );

  offerTest(
    'who joined while it was held',
    async ({ patient, otherPatient, dentist }) => {
      const offer = await offered(patient, dentist);
      await waitingVisit(otherPatient, dentist, '2027-02-22 10:00');
      await patient.post(`/offers/${offer.id}/decline`);
      expect(await offersTo(otherPatient)).toMatchObject([span(EARLY)]);
    },
  );
});

offerTest(
  'declining one slot of a freed day does not bring offers of the others',
  async ({ patient, dentist }) => {
    await freeADay(dentist);
    await ok(
      patient.post(`/offers/${(await offersTo(patient))[0].id}/decline`),
    );
    expect(await offersTo(patient)).toEqual([]);
  },
);

offerTest(
  'a time that was declined is not offered again when it comes free again',
  async ({ patient, dentist }) => {
    await patient.post(
      `/offers/${(await offered(patient, dentist)).id}/decline`,
    );
    await freeUp(dentist);
    expect(await offersTo(patient)).toEqual([]);
  },
);

offerTest(
  'a time that was declined does not hide the rest of a day that comes free',
  async ({ patient, dentist }) => {
    await freeUp(dentist);
    await ok(
      patient.post(`/offers/${(await offersTo(patient))[0].id}/decline`),
    );
    await freeADay(dentist);
    expect(await offersTo(patient)).toMatchObject([span('2027-02-01 10:30')]);
  },
);
