import { sql } from 'kysely';
import type { Context } from '../context';
import { wordings } from '../wording/wordings';
import { linkOf } from './link';
import type { Log } from './logView';
import { wordsOf } from './wordsOf';

/**
 * A column for a query on `notificationLogs`: where the row goes now. Since it was queued, its
 * device may have been signed out or passed to someone else.
 */
export const currentAddress = sql<string | null>`case channel
  when 'sms' then phone
  when 'push' then (
    select token from device_tokens join users on users.id = device_tokens.user_id
    where device_tokens.id = device_token_id and users.id = notification_logs.user_id and push_enabled
  )
  when 'email' then (select email from users where id = notification_logs.user_id and suspended_at is null)
end`.as('address');

export function sendTo(
  context: Context,
  address: string,
  log: Log,
): Promise<void> {
  const { title, body } = wordsOf(log);
  if (log.channel === 'sms') {
    return context.smsSender.send(address, body);
  }
  if (log.channel === 'push') {
    const data = { ...linkOf(log), notificationId: log.entryId ?? undefined };
    return context.pushSender.send(address, title, body, data);
  }
  return context.mailer.send({
    to: address,
    subject: `Molaro: ${title}`,
    text: `${body}\n\n${whereToLook(context, log)}`,
  });
}

function whereToLook({ settings }: Context, log: Log): string {
  const wording = wordings[log.language];
  return log.userId === log.dentistId
    ? wording.openTheWeb(new URL('/app/notifications', settings.publicUrl).href)
    : wording.openTheApp;
}
