import type { Context } from '../context';
import { wordings } from '../wording/wordings';
import { linkOf } from './link';
import type { Log } from './logView';
import { wordsOf } from './wordsOf';

type Send = () => Promise<void>;

/** How to send this log row, or undefined when its device or address is gone. */
export async function prepareSend(
  context: Context,
  log: Log,
): Promise<Send | undefined> {
  const { phone } = log;
  if (log.channel === 'sms') {
    return phone
      ? () => context.smsSender.send(phone, wordsOf(log).body)
      : undefined;
  }
  return log.channel === 'push'
    ? preparePush(context, log)
    : prepareEmail(context, log);
}

async function preparePush(
  { database, pushSender }: Context,
  log: Log,
): Promise<Send | undefined> {
  // The device may have been signed out, or passed to someone else, since this was queued.
  const device = await database
    .selectFrom('deviceTokens')
    .innerJoin('users', 'users.id', 'deviceTokens.userId')
    .select('token')
    .where('deviceTokens.id', '=', log.deviceTokenId)
    .where('userId', '=', log.userId)
    .where('pushEnabled', '=', true)
    .executeTakeFirst();
  const { title, body } = wordsOf(log);
  const data = { ...linkOf(log), notificationId: log.entryId ?? undefined };
  return device && (() => pushSender.send(device.token, title, body, data));
}

async function prepareEmail(
  { database, mailer, settings }: Context,
  log: Log,
): Promise<Send | undefined> {
  const { email } = await database
    .selectFrom('users')
    .select('email')
    .where('id', '=', log.userId)
    .executeTakeFirstOrThrow();
  const wording = wordings[log.language];
  const { title, body } = wordsOf(log);
  const whereToLook =
    log.userId === log.dentistId
      ? wording.openTheWeb(
          new URL('/app/notifications', settings.publicUrl).href,
        )
      : wording.openTheApp;
  return email
    ? () =>
        mailer.send({
          to: email,
          subject: `Molaro: ${title}`,
          text: `${body}\n\n${whereToLook}`,
        })
    : undefined;
}
