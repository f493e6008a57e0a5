import type { Email } from '@molaro/server/senders/senders';
import { simpleParser } from 'mailparser';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server on loopback that keeps what it receives. */
export async function startMailCatcher() {
  const received: Email[] = [];
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, done) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        received.push({
          to: session.envelope.rcptTo.map(({ address }) => address).join(', '),
          subject,
          text,
        });
        done();
      }, done);
    },
  });
  // A sender that is killed midway resets its connection.
  smtp.on('error', () => {});
  await once(smtp.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
    received,
    stop: () => new Promise<void>(resolve => smtp.close(resolve)),
  };
}
