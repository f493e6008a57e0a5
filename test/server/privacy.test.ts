import { expect } from 'vitest';
import { ok } from '../support/http';
import { noticeEmails } from '../support/notices';
import { registerDevice } from '../support/people';
import { test } from '../support/serverTest';
import { connectSocket, openChat } from '../support/sockets';
import { confirmedVisit, requestVisit, span } from '../support/visits';

const WHEN = '2027-02-01 10:00';

test('a dentist’s note reaches the patient through no route', async ({
  patient,
  dentist,
}) => {
  const visit = await confirmedVisit(patient, dentist, WHEN);
  await ok(
    dentist.patch(`/appointments/${visit.id}`, { dentistNote: 'Secret' }),
  );
  await ok(
    dentist.post('/blocks', { ...span('2027-01-26 10:00'), note: 'Secret' }),
  );

  const paths = [
    '/appointments',
    `/appointments/${visit.id}`,
    '/notifications',
    '/me/export',
    `/dentists/${dentist.id}`,
    `/dentists/${dentist.id}/slots`,
  ];
  const replies = await Promise.all(paths.map(path => ok(patient.get(path))));
  expect(JSON.stringify(replies)).not.toContain('Secret');
});

test('no push, SMS or email holds a visit reason or message text', async ({
  world,
  patient,
  dentist,
}) => {
  await registerDevice(patient);
  await registerDevice(dentist);
  await requestVisit(patient, dentist, '2027-02-02 10:00', {
    reason: 'Secret',
  });
  await confirmedVisit(patient, dentist, WHEN, { reason: 'Secret' });
  const chat = await openChat(world, patient, dentist);
  await chat.patient.send(chat.id, 'Secret');

  const sent = [
    await noticeEmails(world),
    await world.pushes(),
    await world.texts(),
  ];
  expect(sent.map(channel => channel.length)).toEqual([2, 4, 1]);
  expect(JSON.stringify(sent)).not.toContain('Secret');
});

test('the log names the route, but no query, body or token', async ({
  world,
  patient,
  dentist,
}) => {
  await patient.get('/dentists?q=Secret&lat=46.123456&lon=23.5');
  await requestVisit(patient, dentist, WHEN, { reason: 'Secret' });
  await patient.get('/Secret');

  const log = (await world.logLines()).join('');
  expect(log).toContain('"route":"/dentists"');
  expect(log).not.toMatch(
    new RegExp(`Secret|46\\.123456|${patient.email}|${patient.token}`),
  );
});

test('a logged error does not quote the data that caused it', async ({
  world,
}) => {
  const error = await world
    .sql("select 'Secret'::uuid")
    .catch(failure => failure);
  world.server.context.logger.error({ error }, 'A request failed');
  expect(JSON.parse((await world.logLines()).at(-1)).error).toEqual({
    type: 'DatabaseError',
    code: '22P02',
    stack: expect.not.stringContaining('Secret'),
  });
});

test('a stranger’s socket hears nothing of other people’s visits and messages', async ({
  world,
  patient,
  otherPatient,
  dentist,
}) => {
  const stranger = await connectSocket(world, otherPatient);
  await confirmedVisit(patient, dentist, WHEN);
  const chat = await openChat(world, patient, dentist);
  const delivered = chat.dentist.next('message:new');
  await chat.patient.send(chat.id, 'Hello');
  await delivered;

  // A reply on the stranger's socket comes after anything that was sent to it before.
  await stranger.markRead(chat.id);
  expect(
    stranger.received.filter(({ name }) => name !== 'account:changed'),
  ).toEqual([]);
});

test.for([
  ['caching', 'cache-control', 'no-store'],
  ['content sniffing', 'x-content-type-options', 'nosniff'],
])('a reply forbids %s', async ([, header, value], { world }) => {
  const { headers } = await fetch(`${world.url}/dentists`);
  expect(headers.get(header)).toBe(value);
});
