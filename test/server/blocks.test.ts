import { describe, expect } from 'vitest';
import { ok } from '../support/http';
import { test } from '../support/serverTest';
import { at } from '../support/times';
import { freeStarts, requestVisit, span, tryRequest } from '../support/visits';

const WHEN = '2027-02-01 10:00';

describe('a block', () => {
  test('refuses a request within it', async ({ patient, dentist }) => {
    await ok(dentist.post('/blocks', span(WHEN, 5)));
    expect((await tryRequest(patient, dentist, WHEN)).status).toBe(409);
  });

  test('gives its slots back when it is removed', async ({
    visitor,
    dentist,
  }) => {
    const block = await ok(dentist.post('/blocks', span(WHEN)));
    await dentist.delete(`/blocks/${block.id}`);
    expect(await freeStarts(visitor, dentist, '2027-02-01')).toContain(
      at(WHEN),
    );
  });

  test('over an appointment is refused with a list of who is in the way', async ({
    patient,
    dentist,
  }) => {
    const { id } = await requestVisit(patient, dentist, WHEN);
    expect(
      await dentist.post('/blocks', span('2027-02-01 09:00', 240)),
    ).toMatchObject({
      status: 409,
      body: { appointments: [{ id, patientName: 'Andrei Toma' }] },
    });
  });

  test('and a request at once never both win', async ({ patient, dentist }) => {
    const replies = await Promise.all([
      tryRequest(patient, dentist, WHEN),
      dentist.post('/blocks', span(WHEN)),
    ]);
    expect(replies.map(reply => reply.status).sort()).toEqual([201, 409]);
  });
});
