import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { withoutInvisibleMarks } from './text';

/** The E.164 form of a number as people type it; one without a country code is Romanian. */
export function toE164(typed: string): string | undefined {
  // A country code is often written in brackets, which the parser takes only after the plus.
  const plain = withoutInvisibleMarks(typed).replace(/[()]/g, '').trim();
  const phone = parsePhoneNumberFromString(plain, {
    defaultCountry: 'RO',
    extract: false,
  });
  return phone?.isValid() ? phone.number : undefined;
}
