import { fileURLToPath } from 'node:url';
import { buildServer } from './buildServer';
import { migrate } from './db/migrate';
import { surviveOutages } from './db/outage';
import { exitWith } from './exitWith';
import { createLogger } from './logger';
import { createKannelSmsSender } from './senders/kannelSmsSender';
import { SEND_TIMEOUT } from './senders/senders';
import { createSmtpMailer } from './senders/smtpMailer';
import { createSocketPushSender } from './senders/socketPushSender';
import { productionSettings, readSettings } from './settings';

async function serve() {
  const settings = readSettings(productionSettings, process.env);
  const logger = createLogger('info');
  surviveOutages(logger);

  await migrate(settings.DATABASE_URL, logger).catch(error =>
    exitWith(error, 'The database at DATABASE_URL could not be prepared: '),
  );

  const server = await buildServer({
    databaseUrl: settings.DATABASE_URL,
    clock: { now: () => new Date() },
    logger,
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    smsSender: createKannelSmsSender(settings.SMS_GATEWAY_URL),
    createPushSender: createSocketPushSender,
    settings: {
      authSecret: settings.AUTH_SECRET,
      publicUrl: settings.PUBLIC_URL,
      supportEmail: settings.SUPPORT_EMAIL,
      trustProxy: settings.TRUST_PROXY,
      webRoot: fileURLToPath(new URL('../web/dist', import.meta.url)),
      sendTimeout: SEND_TIMEOUT,
    },
  });
  // A process that answers but sends no notices would look healthy for ever.
  await server.jobs.start(exitWith);

  // Under npm, one Ctrl-C arrives twice.
  let stopping: Promise<void> | undefined;
  for (const signal of ['SIGTERM', 'SIGINT']) {
    process.on(signal, () => {
      logger.info({ signal }, 'Stopping');
      stopping ??= server.stop().then(() => process.exit(0), exitWith);
    });
  }

  await server
    .listen(settings.HOST, settings.PORT)
    .catch(error => exitWith(error, 'Could not listen on HOST and PORT: '));
}

await serve().catch(exitWith);
