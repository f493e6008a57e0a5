import type { ErrorReply } from '@molaro/core/api/errorReply';
import type { ErrorCode } from '@molaro/core/errors';

/** The server's refusals, and `offline` when it could not be reached. */
export type FailureCode = ErrorCode | 'offline';

/** What every call rejects with. Unlike an axios error, it holds no token, address or body. */
export class ApiError extends Error {
  readonly reply: ErrorReply;

  constructor(reply: ErrorReply) {
    super(reply.message);
    this.reply = reply;
  }
}

export function failedWith(error: unknown, code: FailureCode): boolean {
  return error instanceof ApiError && error.reply.code === code;
}
