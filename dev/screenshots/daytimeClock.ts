import type { Clock } from '@molaro/core/time';
import { at } from '../../test/support/times';

/** A Tuesday morning, so that pictures show a clinic at work whenever they are taken. */
export const daytimeClock: Clock = {
  now: () => new Date(at('2027-01-26 10:10')),
};
