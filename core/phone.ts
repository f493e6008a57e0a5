import { parsePhoneNumberFromString } from 'libphonenumber-js';

/** The E.164 form of a number as people type it; one without a country code is Romanian. */
export function toE164(typed: string): string | undefined {
  // A country code is often written in brackets, which the parser takes only after the plus.
  const phone = parsePhoneNumberFromString(typed.replace(/[()]/g, '').trim(), {
    defaultCountry: 'RO',
    extract: false,
  });
  return phone?.isPossible() ? phone.number : undefined;
}
