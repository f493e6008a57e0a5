import { DEFAULT_TIMEZONE, instantOf } from '@molaro/core/clinicTime';
import { toIsoString } from '@molaro/core/time';

/** The instant of `2027-02-01 10:00` in Bucharest, as an ISO string. */
export function at(dateAndTime: string): string {
  return toIsoString(
    instantOf(
      dateAndTime.slice(0, 10),
      dateAndTime.slice(11),
      DEFAULT_TIMEZONE,
    ),
  );
}

/** A Monday. Every test's clock starts here, and moves only when the test moves it. */
export const START_OF_TEST = at('2027-01-25 08:00');
