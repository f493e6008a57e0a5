import * as z from 'zod';
import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from '../limits';
import { languages } from '../vocabulary';
import { emailField, problem, storable } from './fields';

export const passwordField = z
  .string()
  .min(MIN_PASSWORD_LENGTH, problem('invalid_password'))
  .max(MAX_PASSWORD_LENGTH, problem('invalid_password'))
  .check(storable);

/** POST /auth/code/request */
export const codeRequestBody = z.object({
  email: emailField,
  /** The language of the email. */
  language: z.enum(languages).optional(),
});
export type CodeRequestBody = z.output<typeof codeRequestBody>;

/** POST /auth/code/verify */
export const codeVerifyBody = z.object({
  email: emailField,
  code: z
    .string()
    .overwrite(code => code.replace(/[\s-]/g, ''))
    .regex(/^\d{6}$/, problem('invalid_code')),
});
export type CodeVerifyBody = z.output<typeof codeVerifyBody>;

/** POST /auth/login */
export const loginBody = z.object({
  email: emailField,
  password: z
    .string()
    .min(1, problem('required'))
    .max(MAX_PASSWORD_LENGTH)
    .check(storable),
});
export type LoginBody = z.output<typeof loginBody>;

/** PUT /me/password */
export const passwordBody = z.object({
  password: passwordField,
  currentPassword: z
    .string()
    .max(MAX_PASSWORD_LENGTH)
    .check(storable)
    .optional(),
});
export type PasswordBody = z.output<typeof passwordBody>;
