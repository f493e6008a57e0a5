import { expect, onTestFinished, test } from 'vitest';
import { startGatewayCatcher } from '../../dev/gatewayCatcher';
import { createKannelSmsSender } from './kannelSmsSender';

async function queryFor(text, status) {
  const gateway = await startGatewayCatcher(status);
  onTestFinished(gateway.stop);
  await createKannelSmsSender(gateway.url).send('+40721234567', text);
  return gateway.received[0];
}

test('Romanian text goes without diacritics, in the cheap alphabet', async () => {
  expect(await queryFor('Programare anulată, Dr. Mureșan')).toEqual({
    username: 'molaro',
    password: 'secret',
    to: '+40721234567',
    text: 'Programare anulata, Dr. Muresan',
    charset: 'UTF-8',
  });
});

test('text outside the GSM alphabet goes unchanged, as UCS-2', async () => {
  expect(await queryFor('Dr. Андрей')).toMatchObject({
    text: 'Dr. Андрей',
    coding: '2',
  });
});

test('text that looks like a query stays text', async () => {
  expect(await queryFor('A&to=+40700000000 100%')).toMatchObject({
    to: '+40721234567',
    text: 'A&to=+40700000000 100%',
  });
});

test('a refusal by the gateway is a failure', async () => {
  await expect(queryFor('Hello', 403)).rejects.toThrow('refused');
});
