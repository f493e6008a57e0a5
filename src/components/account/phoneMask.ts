import {
  formatIncompletePhoneNumber,
  parseIncompletePhoneNumber,
} from 'libphonenumber-js';
import type { MaskArray } from 'react-native-mask-input';

/** Each country groups its digits differently, so the mask follows what has been typed so far. */
export function phoneMask(typed = ''): MaskArray {
  const grouped = formatIncompletePhoneNumber(
    parseIncompletePhoneNumber(typed),
    'RO',
  );
  return Array.from(grouped, character =>
    /\d/.test(character) ? /\d/ : character,
  );
}
