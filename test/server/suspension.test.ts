import { setSuspension } from '@molaro/server/accounts/suspension';
import { expect } from 'vitest';
import { noticeEmails } from '../support/notices';
import { signIn } from '../support/people';
import { test } from '../support/serverTest';
import { requestVisit, tryRequest } from '../support/visits';

const suspend = (world, name) =>
  setSuspension(world.server.context.database, name, new Date());
const restore = (world, name) =>
  setSuspension(world.server.context.database, name, null);

test('a suspended user cannot sign in', async ({ world, patient }) => {
  await suspend(world, patient.email);
  await expect(signIn(world, patient.email)).rejects.toThrow(
    'account_suspended',
  );
});

test('a suspended dentist cannot be booked', async ({
  world,
  patient,
  dentist,
}) => {
  await suspend(world, dentist.id);
  expect((await tryRequest(patient, dentist, '2027-02-01 10:00')).status).toBe(
    404,
  );
});

test('a suspended dentist is emailed no notice', async ({
  world,
  patient,
  dentist,
}) => {
  await requestVisit(patient, dentist, '2027-02-01 10:00');
  await suspend(world, dentist.id);
  expect(await noticeEmails(world)).toEqual([]);
});

test('a restored dentist is found again', async ({
  world,
  visitor,
  dentist,
}) => {
  await suspend(world, dentist.id);
  await restore(world, dentist.id);
  expect((await visitor.get('/dentists')).body.items).toMatchObject([
    { id: dentist.id },
  ]);
});

test('suspending an unknown address says so', async ({ world }) => {
  await expect(suspend(world, 'nobody@example.com')).rejects.toThrow(
    'No account has',
  );
});
