import { createTransport } from 'nodemailer';
import type { Mailer } from './senders';

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const transport = createTransport(smtpUrl, { from });
  return {
    async send(email) {
      await transport.sendMail(email);
    },
  };
}
