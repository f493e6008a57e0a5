import type { Push } from '@molaro/core/api/socketEvents';

// Each resolves once the message is handed over, and rejects when it was not.

export interface Email {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  send(email: Email): Promise<void>;
}

export interface SmsSender {
  send(phone: string, text: string): Promise<void>;
}

export interface PushSender {
  send(
    token: string,
    title: string,
    body: string,
    data: Push['data'],
  ): Promise<void>;
}

export const SEND_TIMEOUT = 10_000;
