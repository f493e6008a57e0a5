import type { Logger } from 'pino';

// The network's codes, then PostgreSQL's for a broken, refused or terminated connection.
const OUTAGE_CODE =
  /^(ECONN(REFUSED|RESET)|EPIPE|ETIMEDOUT|E(HOST|NET)UNREACH|ENOTFOUND|EAI_AGAIN|ENOENT|0800.|53300|55000|57P0.)$/;

// pg's own connection errors carry no code.
const OUTAGE_MESSAGE =
  /^Connection terminated|when trying to connect|is not queryable/;

export function isDatabaseAway(error: unknown): boolean {
  if (!(error instanceof Error)) {
    return false;
  }
  return 'code' in error
    ? OUTAGE_CODE.test(String(error.code))
    : OUTAGE_MESSAGE.test(error.message);
}

/**
 * The job queue doesn't wait for its own bookkeeping, so an outage can surface as an unhandled
 * rejection, which would end the process. Its job stays locked until it is released as abandoned.
 */
export function surviveOutages(logger: Logger): void {
  process.on('unhandledRejection', error => {
    if (!isDatabaseAway(error)) {
      throw error;
    }
    logger.warn({ error }, 'The outcome of a job was not recorded');
  });
}
