import { describe, expect } from 'vitest';
import { deliveredTexts } from '../support/notices';
import { test } from '../support/serverTest';
import { at } from '../support/times';
import {
  confirmedVisit,
  reload,
  requestVisit,
  setStatus,
  span,
  walkInVisit,
} from '../support/visits';

const WHEN = '2027-02-01 10:00';

const edit = (person, visit, fields) =>
  person.patch(`/appointments/${visit.id}`, fields);

describe('a patient', () => {
  test('may cancel exactly two hours before', async ({
    world,
    patient,
    dentist,
  }) => {
    const visit = await confirmedVisit(patient, dentist, WHEN);
    await world.setTime(at('2027-02-01 08:00'));
    expect(await setStatus(patient, visit, 'cancelled')).toMatchObject({
      status: 'cancelled',
      cancelledBy: 'patient',
    });
  });

  test('may not cancel any later', async ({ world, patient, dentist }) => {
    const visit = await confirmedVisit(patient, dentist, WHEN);
    await world.setTime(at('2027-02-01 08:01'));
    expect(
      (await edit(patient, visit, { status: 'cancelled' })).body.code,
    ).toBe('too_late_for_patient');
  });

  test.for([
    { status: 'confirmed' },
    { startAt: at('2027-02-02 10:00') },
    { dentistNote: 'Nice' },
  ])('may not set %j', async (fields, { patient, dentist }) => {
    const visit = await requestVisit(patient, dentist, WHEN);
    expect((await edit(patient, visit, fields)).status).toBe(403);
  });

  test('reads the note of a decline', async ({ patient, dentist }) => {
    const visit = await requestVisit(patient, dentist, WHEN);
    await setStatus(dentist, visit, 'declined', {
      cancelReason: 'Try Tuesday',
    });
    expect(await reload(patient, visit)).toMatchObject({
      status: 'declined',
      cancelReason: 'Try Tuesday',
    });
  });
});

describe('a move by the dentist', () => {
  test('keeps the visit confirmed', async ({ patient, dentist }) => {
    const visit = await confirmedVisit(patient, dentist, WHEN);
    const { body } = await edit(dentist, visit, span('2027-02-06 19:10'));
    expect(body.status).toBe('confirmed');
  });

  test('keeps the length when only a start is sent', async ({ dentist }) => {
    const visit = await walkInVisit(dentist, WHEN, span(WHEN, 45));
    const { body } = await edit(dentist, visit, {
      startAt: at('2027-02-06 19:10'),
    });
    expect(body).toMatchObject(span('2027-02-06 19:10', 45));
  });

  test('may overlap the visit’s own old time', async ({ dentist }) => {
    const visit = await walkInVisit(dentist, WHEN);
    expect((await edit(dentist, visit, span('2027-02-01 10:15'))).status).toBe(
      200,
    );
  });

  test('may not overlap another visit', async ({ dentist }) => {
    const visit = await walkInVisit(dentist, WHEN);
    await walkInVisit(dentist, '2027-02-01 11:00');
    expect(
      (await edit(dentist, visit, { endAt: at('2027-02-01 11:01') })).status,
    ).toBe(409);
  });

  test('is refused for a visit that is final', async ({ dentist }) => {
    const visit = await setStatus(
      dentist,
      await walkInVisit(dentist, WHEN),
      'cancelled',
    );
    expect(
      (await edit(dentist, visit, span('2027-02-02 10:00'))).body.code,
    ).toBe('wrong_status');
  });

  test('is refused when it was made on a stale version', async ({
    dentist,
  }) => {
    const visit = await walkInVisit(dentist, WHEN);
    await edit(dentist, visit, span('2027-02-02 10:00'));
    const { body } = await edit(dentist, visit, {
      ...span('2027-02-03 10:00'),
      version: visit.version,
    });
    expect(body.code).toBe('stale_version');
  });
});

test('a repeated acceptance succeeds and texts nobody again', async ({
  world,
  patient,
  dentist,
}) => {
  const visit = await requestVisit(patient, dentist, WHEN);
  await Promise.all(
    [1, 2, 3].map(() =>
      setStatus(dentist, visit, 'confirmed', { version: visit.version }),
    ),
  );
  expect(await deliveredTexts(world)).toHaveLength(1);
});

test('a visit cannot be marked before it ends', async ({ world, dentist }) => {
  const visit = await walkInVisit(dentist, WHEN);
  await world.setTime(at('2027-02-01 10:29'));
  expect((await edit(dentist, visit, { status: 'no_show' })).body.code).toBe(
    'not_ended',
  );
});

test.for([
  ['2027-02-02 10:29', 'confirmed'],
  ['2027-02-02 10:30', 'completed'],
])(
  'at %s, a visit that ended unmarked the day before at 10:30 is %s',
  async ([now, status], { world, dentist }) => {
    const visit = await walkInVisit(dentist, WHEN);
    await world.setTime(at(now));
    await world.runJob('settleOverdue');
    expect((await reload(dentist, visit)).status).toBe(status);
  },
);

test('a note can be added to a visit that is final', async ({ dentist }) => {
  const visit = await setStatus(
    dentist,
    await walkInVisit(dentist, WHEN),
    'cancelled',
  );
  expect(
    (await edit(dentist, visit, { dentistNote: 'Call in May' })).body
      .dentistNote,
  ).toBe('Call in May');
});
