import { expect, test } from 'vitest';
import { productionSettings, readSettings } from './settings';

const valid = {
  DATABASE_URL: 'postgres://molaro:secret@localhost/molaro',
  AUTH_SECRET: 'x'.repeat(32),
  SMTP_URL: 'smtp://127.0.0.1:25',
  MAIL_FROM: 'Molaro <hello@example.com>',
  SMS_GATEWAY_URL: 'http://localhost:13013/cgi-bin/sendsms',
  PUBLIC_URL: 'https://molaro.example.com',
  SUPPORT_EMAIL: 'support@example.com',
};

const read = changes =>
  readSettings(productionSettings, { ...valid, ...changes });

test('the server listens on loopback and trusts no proxy unless told otherwise', () => {
  expect(read({})).toEqual({ ...valid, HOST: '127.0.0.1', PORT: 3000 });
});

test.each(Object.keys(valid))('a missing %s is named', name => {
  expect(() => read({ [name]: undefined })).toThrow(`${name} is missing`);
});

test.each([...Object.keys(valid), 'PORT', 'TRUST_PROXY'])(
  'a bad %s is named, with what it must be',
  name => {
    expect(() => read({ [name]: 'nonsense' })).toThrow(`${name} must`);
  },
);
