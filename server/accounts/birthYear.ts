import { clinicDateOf, DEFAULT_TIMEZONE } from '@molaro/core/clinicTime';
import { badField } from '../Refusal';

export function refuseFutureBirthYear(
  birthYear: number | null | undefined,
  now: Date,
): void {
  const thisYear = Number(clinicDateOf(now, DEFAULT_TIMEZONE).slice(0, 4));
  if (birthYear && birthYear > thisYear) {
    throw badField('birthYear', 'invalid_birth_year');
  }
}
