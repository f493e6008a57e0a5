import { addDays } from '@molaro/core/clinicTime';
import { describe, expect } from 'vitest';
import { deliveredTexts, deliveryLog } from '../support/notices';
import { test } from '../support/serverTest';
import { at } from '../support/times';
import { walkInVisit } from '../support/visits';

const PHONE = '0744111222';

async function bookMany(dentist, count, phoneOf) {
  for (let index = 0; index < count; index++) {
    await walkInVisit(dentist, `${addDays('2027-02-01', index)} 10:00`, {
      walkInPhone: phoneOf(index),
    });
  }
}

describe('the daily caps', () => {
  test('stop the 21st SMS from one dentist to one number', async ({
    world,
    dentist,
  }) => {
    await bookMany(dentist, 21, () => PHONE);
    expect(await deliveredTexts(world)).toHaveLength(20);
    expect((await deliveryLog(world, 'sms')).at(-1)).toMatchObject({
      status: 'failed',
      failure: 'capped',
    });
  });

  test('stop the 201st SMS to one dentist’s walk-ins', async ({
    world,
    dentist,
  }) => {
    await bookMany(dentist, 201, index => `0744111${100 + index}`);
    expect(await deliveredTexts(world)).toHaveLength(200);
  });

  test('lift the next day', async ({ world, dentist }) => {
    await bookMany(dentist, 20, () => PHONE);
    await world.setTime(at('2027-01-26 08:00'));
    await walkInVisit(dentist, '2027-01-27 10:00', { walkInPhone: PHONE });
    expect(await deliveredTexts(world)).toHaveLength(21);
  });
});
