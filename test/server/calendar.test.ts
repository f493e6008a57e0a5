import { describe, expect } from 'vitest';
import { test } from '../support/serverTest';
import { at } from '../support/times';
import { walkInVisit } from '../support/visits';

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
