import { parsePhoneNumberFromString } from 'libphonenumber-js';

/** `+40 721 234 567` for `+40721234567`. */
export function readablePhone(e164: string): string {
  return parsePhoneNumberFromString(e164)?.formatInternational() ?? e164;
}
