import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createThrowawayDatabase } from '../../dev/databases';
import { startGatewayCatcher } from '../../dev/gatewayCatcher';
import { startMailCatcher } from '../../dev/mailCatcher';
import { startProductionProcess } from '../../dev/productionProcess';
import { ok } from '../support/http';
import {
  registerDevice,
  signUpDentist,
  signUpPatient,
  visitorOf,
} from '../support/people';
import { connectSocket } from '../support/sockets';
import { setStatus } from '../support/visits';

// Two processes of the production entry, with no fake loaded, started together on an empty database.

let database, mail, gateway, settings, first, second;

beforeAll(async () => {
  [database, mail, gateway] = await Promise.all([
    createThrowawayDatabase(),
    startMailCatcher(),
    startGatewayCatcher(),
  ]);
  settings = {
    DATABASE_URL: database.url,
    SMTP_URL: mail.url,
    SMS_GATEWAY_URL: gateway.url,
  };
  const processes = await Promise.all([
    startProductionProcess(settings),
    startProductionProcess(settings),
  ]);
  [first, second] = processes.map(server => ({
    ...server,
    emails: () => mail.received,
  }));
});

afterAll(async () => {
  await Promise.all([first.stop(), second.stop()]);
  await Promise.all([mail.stop(), gateway.stop(), database.drop()]);
});

const signUpOnEach = () =>
  Promise.all([signUpDentist(first), signUpPatient(second)]);

/** Production reads the real clock, so the slot comes from what the server offers. */
async function requestNextSlot(patient, dentist) {
  const { nextSlots } = await ok(patient.get(`/dentists/${dentist.id}`));
  return ok(
    patient.post('/appointments', {
      dentistId: dentist.id,
      startAt: nextSlots.at(-1).startAt,
    }),
  );
}

function runAccountCommand(...words) {
  return promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', 'server/accounts/operatorCommand.ts', ...words],
    {
      env: { ...process.env, ...settings },
    },
  );
}

test('an accepted request is texted through the gateway', async () => {
  const [dentist, patient] = await signUpOnEach();
  const texted = gateway.next();
  await setStatus(
    dentist,
    await requestNextSlot(patient, dentist),
    'confirmed',
  );
  expect(await texted).toMatchObject({
    to: '+40721234567',
    text: expect.stringContaining('with Dr. Ioana Muresan: confirmed'),
  });
});

test('a request sent to one process is announced to a client of the other', async () => {
  const [dentist, patient] = await signUpOnEach();
  const announced = (await connectSocket(first, dentist)).next(
    'appointment:changed',
  );
  const { id } = await requestNextSlot(patient, dentist);
  expect(await announced).toMatchObject({ id });
});

test('a request sent to one process is pushed to a client of the other', async () => {
  const [dentist, patient] = await signUpOnEach();
  await registerDevice(dentist);
  const device = await connectSocket(first, dentist);
  device.socket.on('push', (_, acknowledge) => acknowledge());
  const pushed = device.next('push');
  const { id } = await requestNextSlot(patient, dentist);
  expect(await pushed).toMatchObject({
    title: 'New request',
    data: { appointmentId: id },
  });
});

test.for([
  ['short', 'Bună ziua'],
  ['long', '\u0001'.repeat(2000)],
])(
  'a %s message sent to one process reaches a client of the other',
  async ([, body]) => {
    const [dentist, patient] = await signUpOnEach();
    const { id } = await ok(
      patient.post('/conversations', { dentistId: dentist.id }),
    );
    const arrived = (await connectSocket(first, dentist)).next('message:new');
    await (await connectSocket(second, patient)).send(id, body);
    expect((await arrived).body).toBe(body);
  },
);

test('wrong passwords are counted across processes', async () => {
  const guess = server =>
    visitorOf(server).post('/auth/login', {
      email: 'ana@example.com',
      password: 'a guess',
    });
  await Promise.all(Array.from({ length: 10 }, () => guess(first)));
  expect((await guess(second)).status).toBe(429);
});

test('the operator’s command signs a suspended user out of a running server', async () => {
  const patient = await signUpPatient(first);
  const disconnected = (await connectSocket(first, patient)).next('disconnect');
  await runAccountCommand('suspend', patient.email);
  await disconnected;
  expect((await patient.get('/me')).status).toBe(401);
});

test('a process with an open socket stops cleanly on SIGTERM', async () => {
  const third = await startProductionProcess(settings);
  await connectSocket(third, await signUpPatient(first));
  expect(await third.stop('SIGTERM')).toBe(0);
});

test('a missing setting stops the start with a line that names it', async () => {
  await expect(
    startProductionProcess({ ...settings, SMTP_URL: '' }),
  ).rejects.toThrow(/^SMTP_URL is missing/m);
});
