import { Logger as JobLogger } from 'graphile-worker';
import type { Logger } from 'pino';

/** Passes on the queue's warnings and errors. Its other lines would be one for every job. */
export function jobLogger(logger: Logger): JobLogger {
  return new JobLogger(() => (level, message) => {
    if (level === 'error' || level === 'warning') {
      logger.warn({ source: 'jobs' }, message);
    }
  });
}
