import { expect, test } from 'vitest';
import { toE164 } from './phone';

test.each([
  '0721 234 567',
  '0040721234567',
  '+40 721-234-567',
  '(+40) 721.234.567',
  '+40 0721 234 567',
  '40721234567',
])('%s is +40721234567', typed => {
  expect(toE164(typed)).toBe('+40721234567');
});

test('a number from another country keeps its code', () => {
  expect(toE164('+44 20 7946 0123')).toBe('+442079460123');
});

test.each(['0721', 'call 0721 234 567', '+999 123456'])(
  '%j is no phone number',
  typed => {
    expect(toE164(typed)).toBeUndefined();
  },
);

test.each(['0721 234', '0721 234 56', '+40 072 123 456'])(
  '%j lacks digits, and is no phone number',
  typed => {
    expect(toE164(typed)).toBeUndefined();
  },
);

test('the invisible marks around a number copied from Contacts are ignored', () => {
  expect(toE164('\u202a+40 721 234 567\u202c')).toBe('+40721234567');
});
