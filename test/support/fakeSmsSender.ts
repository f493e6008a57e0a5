import type { SmsSender } from '@molaro/server/senders/senders';

/** Records each text instead of sending it. */
export class FakeSmsSender implements SmsSender {
  sent: { phone: string; text: string }[] = [];
  attempts = 0;
  state: 'up' | 'down' | 'hanging' = 'up';

  async send(phone: string, text: string): Promise<void> {
    this.attempts += 1;
    if (this.state === 'hanging') {
      await new Promise(() => {});
    }
    if (this.state === 'down') {
      throw new Error('The gateway is down');
    }
    this.sent.push({ phone, text });
  }
}
