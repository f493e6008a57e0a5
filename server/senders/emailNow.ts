import type { Context } from '../context';
import { Refusal } from '../Refusal';
import type { Email } from './senders';
import { withTimeout } from './withTimeout';

/** For an email that the caller is waiting on: they are told when it could not be sent. */
export async function emailNow(
  { mailer, settings, logger }: Context,
  email: Email,
): Promise<void> {
  try {
    await withTimeout(mailer.send(email), settings.sendTimeout);
  } catch (error) {
    logger.error({ error }, 'An email could not be sent');
    throw new Refusal('unavailable', {
      message: 'The email could not be sent. Try again shortly',
    });
  }
}
