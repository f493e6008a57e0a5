import { expect, test } from 'vitest';
import { numberOf, priceOf } from './typedNumber';

test.each([
  ['46.771', 46.771],
  [' -0,127 ', -0.127],
  ['', null],
  ['1e3', NaN],
  ['46,77, 23,58', NaN],
])('"%s" is read as %s', (typed, number) => {
  expect(numberOf(typed)).toBe(number);
});

test.each([
  ['149,50', 149.5],
  ['1.200', 1200],
  ['1 200', 1200],
  ['1.200,50', 1200.5],
  ['1,200.50', 1200.5],
])('a price of "%s" is %s lei', (typed, lei) => {
  expect(priceOf(typed)).toBe(lei);
});
