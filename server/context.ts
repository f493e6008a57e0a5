import type { Clock } from '@molaro/core/time';
import type { Logger } from 'pino';
import type { Database } from './db/database';
import type { Sockets } from './realtime/sockets';
import type { Mailer, PushSender, SmsSender } from './senders/senders';

/** All that a feature may reach outside itself. */
export interface Context {
  database: Database;
  clock: Clock;
  sockets: Sockets;
  logger: Logger;
  mailer: Mailer;
  smsSender: SmsSender;
  pushSender: PushSender;
  settings: ServerSettings;
}

interface ServerSettings {
  authSecret: string;
  publicUrl: string;
  supportEmail: string;
  /** The addresses of proxies whose `X-Forwarded-For` is believed. */
  trustProxy?: string;
  /** The folder of the built web client. */
  webRoot: string;
  /** How long a sender may take, in milliseconds, before the attempt counts as failed. */
  sendTimeout: number;
}
