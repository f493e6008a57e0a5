import type { BaseLogger } from 'pino';
import { isDatabaseAway } from './db/outage';
import { Refusal } from './Refusal';

/** What to tell a caller about anything thrown, over HTTP or the socket. Surprises are logged. */
export function refusalFor(
  error: unknown,
  logger: Pick<BaseLogger, 'error'>,
): Refusal {
  if (error instanceof Refusal) {
    return error;
  }
  logger.error({ error }, 'A request failed');
  return new Refusal(isDatabaseAway(error) ? 'unavailable' : 'internal');
}
