import { ok } from '../../support/http';
import { signUpDentist, signUpPatient } from '../../support/people';
import { at } from '../../support/times';
import { freeStarts, span, walkInVisit } from '../../support/visits';
import { startApp, world } from '../support/app';
import { pickDateTime } from '../support/fakeDeviceViews';
import { press, see, switchOn, textsLike } from '../support/user';

let dentist, patient;

beforeEach(async () => {
  [dentist, patient] = await Promise.all([
    signUpDentist(world),
    signUpPatient(world),
  ]);
});

async function blockUntil(lastDay) {
  await press('Calendar options');
  await press('Block time');
  await switchOn('Whole days');
  await press(/^End date/);
  await pickDateTime(at(`${lastDay} 12:00`));
  await press('Block time');
}

test('a block of whole days includes its last day', async () => {
  await startApp({ as: dentist });

  await blockUntil('2027-02-05');

  await see('Blocked');
  expect(await freeStarts(patient, dentist, '2027-02-05')).toEqual([]);
});

test('a refused block lists the appointments in its way', async () => {
  await walkInVisit(dentist, '2027-02-03 10:00');
  await startApp({ as: dentist });

  await blockUntil('2027-02-05');

  await see('Vlad Oprea');
  await see('Wed, 3 February, 10:00 – 10:30');
});

test('the appointments in the way come twenty at a time', async () => {
  for (let day = 10; day <= 30; day += 1) {
    await walkInVisit(dentist, `2027-03-${day} 10:00`);
  }
  await startApp({ as: dentist });
  await blockUntil('2027-03-31');
  expect(await see('Vlad Oprea')).toHaveLength(20);

  await press('Show more');

  expect(textsLike('Vlad Oprea')).toHaveLength(21);
});

test('removing a block offers its time again', async () => {
  const block = await ok(dentist.post('/blocks', span('2027-01-25 12:00')));
  await startApp({ as: dentist });

  await press(/^Blocked/);
  await press('Remove');

  await see('Block removed');
  expect(await freeStarts(patient, dentist, '2027-01-25')).toContain(
    block.startAt,
  );
});
