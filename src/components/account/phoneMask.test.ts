import { formatWithMask } from 'react-native-mask-input';
import { phoneMask } from './phoneMask';

test.each([
  ['+', '+'],
  ['+40721234567', '+40 721 234 567'],
  ['0721234567', '0721 234 567'],
  ['0040721234567', '00 40 721 234 567'],
  ['Tel: (+40) 721-234-567', '+40 721 234 567'],
  ['+12133734253', '+1 213 373 4253'],
])('%s is shown as %s', (text, shown) => {
  expect(formatWithMask({ text, mask: phoneMask }).masked).toBe(shown);
});
