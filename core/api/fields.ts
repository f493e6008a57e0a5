import * as z from 'zod';
import { isFieldProblem, type FieldProblem } from '../errors';
import {
  MAX_NAME_LENGTH,
  MAX_VISIT_MINUTES,
  MIN_VISIT_MINUTES,
} from '../limits';
import { withoutInvisibleMarks } from '../text';

// The rules of single fields, shared by the forms and the server.

/** A check's message is a code, which each client puts into the user's language. */
export function problem(code: FieldProblem) {
  return { message: code };
}

/** Names what is wrong with a field. It also fits as zod's `error` option in a form's resolver. */
export function fieldProblemOf(
  issue: z.core.$ZodIssue | z.core.$ZodRawIssue,
): FieldProblem {
  if (issue.message && isFieldProblem(issue.message)) {
    return issue.message;
  }
  if (issue.code === 'too_big') {
    return issue.origin === 'string' || issue.origin === 'array'
      ? 'too_long'
      : 'out_of_range';
  }
  return issue.code === 'too_small' ? 'out_of_range' : 'invalid';
}

// PostgreSQL refuses NUL, and half a surrogate pair would come back as another character.
function isStorable(value: string): boolean {
  return Array.from(value).every(
    character => character !== '\0' && !/^[\ud800-\udfff]$/.test(character),
  );
}

export const storable = z.refine<string>(
  isStorable,
  problem('invalid_characters'),
);

export function text(maximumLength: number) {
  return z.string().trim().max(maximumLength).check(storable);
}

export function requiredText(maximumLength: number) {
  return text(maximumLength).min(1, problem('required'));
}

/** Left out, it stays as it is; null or blank clears it. */
export function optionalText(maximumLength: number) {
  return text(maximumLength)
    .transform(value => value || null)
    .nullish();
}

export const idField = z.guid().toLowerCase();

export const idParams = z.object({ id: idField });

export const nameField = text(MAX_NAME_LENGTH)
  .overwrite(name => withoutInvisibleMarks(name).trim())
  .min(1, problem('required'));

export const emailField = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .pipe(z.email(problem('invalid_email')));

/** The server also refuses a year that is still to come, by its own clock. */
export const birthYearField = z
  .int(problem('invalid_birth_year'))
  .min(1900, problem('invalid_birth_year'))
  .max(2099, problem('invalid_birth_year'))
  .nullish();

const isThisCentury = (value: string) => value.startsWith('20');

export const dateField = z.iso
  .date(problem('invalid_date'))
  .refine(isThisCentury, problem('invalid_date'));

export const instantField = z.iso
  .datetime({ offset: true, ...problem('invalid_instant') })
  .refine(isThisCentury, problem('invalid_instant'));

export const visitMinutesField = z
  .int(problem('invalid_visit_length'))
  .min(MIN_VISIT_MINUTES, problem('invalid_visit_length'))
  .max(MAX_VISIT_MINUTES, problem('invalid_visit_length'));

export const latitudeField = z.number().min(-90).max(90);
export const longitudeField = z.number().min(-180).max(180);

/** A number in a query string. An empty one is refused, where plain coercion would read 0. */
export function queryNumber(field: z.ZodNumber) {
  return z
    .string()
    .trim()
    .min(1, problem('required'))
    .transform(Number)
    .pipe(field);
}
