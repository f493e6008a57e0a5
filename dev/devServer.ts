import type { Clock } from '@molaro/core/time';
import { buildServer } from '@molaro/server/buildServer';
import { migrate } from '@molaro/server/db/migrate';
import { createLogger } from '@molaro/server/logger';
import { SEND_TIMEOUT } from '@molaro/server/senders/senders';
import { createSmtpMailer } from '@molaro/server/senders/smtpMailer';
import { resolve } from 'node:path';
import { FakeSmsSender } from '../test/support/fakeSmsSender';
import { seedDemo } from './demo/seedDemo';
import { createFakePushes } from './fakePushSender';
import { startMailCatcher } from './mailCatcher';

export const WEB_CLIENT_URL = 'http://127.0.0.1:5173/app/';

export interface DevServerOptions {
  webRoot?: string;
  clock?: Clock;
}

/** The real server with demo data, and stand-ins that catch all that it sends. */
export async function buildDevServer(
  databaseUrl: string,
  {
    webRoot = resolve('web/dist'),
    clock = { now: () => new Date() },
  }: DevServerOptions = {},
) {
  const logger = createLogger('warn');
  await migrate(databaseUrl, logger);

  const mail = await startMailCatcher();
  const smsSender = new FakeSmsSender();
  const pushes = createFakePushes();
  const server = await buildServer({
    databaseUrl,
    clock,
    logger,
    mailer: createSmtpMailer(mail.url, 'Molaro <hello@example.com>'),
    smsSender,
    createPushSender: pushes.createSender,
    settings: {
      authSecret: 'a secret that only development uses',
      publicUrl: WEB_CLIENT_URL,
      supportEmail: 'support@example.com',
      webRoot,
      sendTimeout: SEND_TIMEOUT,
    },
  });
  await seedDemo(server.context);

  return {
    ...server,
    outbox: {
      emails: mail.received,
      texts: smsSender.sent,
      pushes: pushes.sent,
    },
    async stop() {
      await server.stop();
      await mail.stop();
    },
  };
}
