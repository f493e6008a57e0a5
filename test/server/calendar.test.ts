import { describe, expect } from 'vitest';
import { ok } from '../support/http';
import { test } from '../support/serverTest';
import { openChat } from '../support/sockets';
import { at } from '../support/times';
import {
  freeStarts,
  reload,
  requestVisit,
  span,
  tryRequest,
  walkInVisit,
} from '../support/visits';

const WHEN = '2027-02-01 10:00';

const book = (dentist, fields) =>
  dentist.post('/appointments', { walkInName: 'Vlad Oprea', ...fields });

describe('an appointment that the dentist creates', () => {
  test('starts confirmed, off the grid and outside hours too', async ({
    dentist,
  }) => {
    expect(await walkInVisit(dentist, '2027-02-07 21:10')).toMatchObject({
      status: 'confirmed',
      walkInName: 'Vlad Oprea',
      patientId: null,
    });
  });

  test('may have started 24 hours ago', async ({ dentist }) => {
    expect((await book(dentist, span('2027-01-24 08:00'))).status).toBe(201);
  });

  test('may not have started any earlier', async ({ dentist }) => {
    expect((await book(dentist, span('2027-01-24 07:59'))).body.code).toBe(
      'too_far_back',
    );
  });

  test('may not overlap a request', async ({ patient, dentist }) => {
    await requestVisit(patient, dentist, WHEN);
    expect((await book(dentist, span('2027-02-01 10:29'))).status).toBe(409);
  });

  test('must end after it starts', async ({ dentist }) => {
    expect((await book(dentist, span(WHEN, -30))).body.fields).toEqual({
      endAt: 'end_before_start',
    });
  });

  test('can be for a patient who has only written', async ({
    world,
    patient,
    dentist,
  }) => {
    const chat = await openChat(world, patient, dentist);
    await chat.patient.send(chat.id, 'Hello');
    const visit = await ok(
      dentist.post('/appointments', { patientId: patient.id, ...span(WHEN) }),
    );
    expect((await reload(patient, visit)).status).toBe('confirmed');
  });
});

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

describe('the calendar', () => {
  test('shows a visit that began the evening before', async ({ dentist }) => {
    const { id } = await walkInVisit(dentist, '2027-01-31 23:45');
    expect(
      (await dentist.get('/calendar?from=2027-02-01&to=2027-02-07')).body
        .appointments,
    ).toMatchObject([{ id }]);
  });

  test('shows a block that spans the whole week', async ({ dentist }) => {
    await dentist.post('/blocks', {
      startAt: at('2027-01-28 00:00'),
      endAt: at('2027-02-20 00:00'),
      note: 'Holiday',
    });
    expect(
      (await dentist.get('/calendar?from=2027-02-01&to=2027-02-07')).body
        .blocks,
    ).toMatchObject([{ note: 'Holiday' }]);
  });

  test('refuses more than six weeks', async ({ dentist }) => {
    expect(
      (await dentist.get('/calendar?from=2027-02-01&to=2027-03-15')).body
        .fields,
    ).toEqual({ to: 'range_too_long' });
  });
});
