import { expect, test } from 'vitest';
import { bundleProblems } from './bundleProblems';

test('a bundle of the app and its libraries passes', () => {
  const sources = ['index.js', 'src/App.tsx', 'node_modules/library/dev/a.js'];
  expect(bundleProblems({ bytes: 5_000_000, sources })).toEqual([]);
});

test.each([
  'dev/main.ts',
  'test/phone/support/fakeDevice.tsx',
  'node_modules/react-native-web/dist/index.js',
])('a bundle with %s fails', source => {
  expect(bundleProblems({ bytes: 1, sources: ['index.js', source] })).toEqual([
    `the bundle contains ${source}`,
  ]);
});

test('a bundle over 5 MB fails', () => {
  expect(bundleProblems({ bytes: 5_000_001, sources: ['index.js'] })).toEqual([
    'the bundle is over 5.00 MB',
  ]);
});

test('a source map whose paths cannot be judged fails', () => {
  expect(bundleProblems({ bytes: 1, sources: ['/molaro/index.js'] })).toEqual([
    'the source map does not list index.js',
  ]);
});
