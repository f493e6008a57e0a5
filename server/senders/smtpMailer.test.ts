import { expect, onTestFinished, test } from 'vitest';
import { startMailCatcher } from '../../dev/mailCatcher';
import { createSmtpMailer } from './smtpMailer';

test('markup, diacritics and header-like lines arrive as the same text, at one address', async () => {
  const mail = await startMailCatcher();
  onTestFinished(mail.stop);
  const email = {
    to: 'ana@example.com',
    subject: 'Molaro: Cerere nouă',
    text: '<b>Ștefan</b>\nBcc: other@example.com\n.\nQUIT\n',
  };

  await createSmtpMailer(mail.url, 'hello@example.com').send(email);

  expect(mail.received).toEqual([email]);
});
