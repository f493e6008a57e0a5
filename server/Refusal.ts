import type { ErrorReply } from '@molaro/core/api/errorReply';
import { fieldProblemOf } from '@molaro/core/api/fields';
import {
  apiErrors,
  fieldProblems,
  isFieldProblem,
  type ErrorCode,
  type FieldProblem,
} from '@molaro/core/errors';
import type { ZodError } from 'zod';

/** Thrown to answer with one of the API's errors. It also rolls back the transaction. */
export class Refusal extends Error {
  readonly status: number;
  readonly reply: ErrorReply;

  constructor(code: ErrorCode, details: Partial<ErrorReply> = {}) {
    super(code);
    this.status = apiErrors[code].status;
    this.reply = { code, message: apiErrors[code].message, ...details };
  }
}

export function notFound(): Refusal {
  return new Refusal('not_found');
}

export function refuseIf(objection: ErrorCode | undefined): void {
  if (objection) {
    throw new Refusal(objection);
  }
}

export function badField(field: string, problem: FieldProblem): Refusal {
  return new Refusal('malformed', {
    message: `${field} ${fieldProblems[problem]}`,
    fields: { [field]: problem },
  });
}

export function refuseFieldIf(
  field: string,
  problem: FieldProblem | undefined,
): void {
  if (problem) {
    throw badField(field, problem);
  }
}

const MAX_REPORTED_FIELDS = 20;

export function badInput(error: ZodError): Refusal {
  const issues = error.issues
    .slice(0, MAX_REPORTED_FIELDS)
    .map(issue => ({ field: issue.path.join('.') || 'body', issue }));
  return new Refusal('malformed', {
    message: issues
      .map(({ field, issue: { message } }) =>
        isFieldProblem(message)
          ? `${field} ${fieldProblems[message]}`
          : `${field}: ${message}`,
      )
      .join('; '),
    fields: Object.fromEntries(
      issues.map(({ field, issue }) => [field, fieldProblemOf(issue)]),
    ),
  });
}
