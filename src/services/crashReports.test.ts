import * as Sentry from '@sentry/react-native';
import { createCrashReports } from './crashReports';

jest.mock('@sentry/react-native', () => ({
  init: jest.fn(),
  setUser: jest.fn(),
  captureException: jest.fn(),
}));

const DSN = 'https://key@sentry.example/1';

function sentFor(thrown) {
  createCrashReports(DSN).report(thrown);
  return Sentry.captureException.mock.lastCall[0];
}

beforeEach(() => jest.clearAllMocks());

test('without a DSN, Sentry stays off', () => {
  createCrashReports('').report(new Error('Broken'));
  expect(Sentry.init).not.toHaveBeenCalled();
  expect(Sentry.captureException).not.toHaveBeenCalled();
});

test('Sentry keeps no breadcrumbs and no personal data', () => {
  createCrashReports(DSN);
  expect(Sentry.init).toHaveBeenCalledWith(
    expect.objectContaining({ maxBreadcrumbs: 0, sendDefaultPii: false }),
  );
});

test('a user is known by id alone', () => {
  createCrashReports(DSN).setUserId('user-1');
  expect(Sentry.setUser).toHaveBeenCalledWith({ id: 'user-1' });
});

test('signing out forgets the user', () => {
  createCrashReports(DSN).setUserId(null);
  expect(Sentry.setUser).toHaveBeenCalledWith(null);
});

test('a report says what failed and where', () => {
  const error = new TypeError('Broken');
  const { name, message, stack } = sentFor(error);
  expect([name, message, stack]).toEqual(['TypeError', 'Broken', error.stack]);
});

test('a failed request is reported without its body', () => {
  const error = Object.assign(new Error('Network Error'), {
    config: { data: 'My tooth hurts' },
  });
  expect(sentFor(error)).not.toHaveProperty('config');
});

test('a thrown value is reported without its contents', () => {
  expect(sentFor('My tooth hurts').message).toBe(
    'A value of type string was thrown.',
  );
});
