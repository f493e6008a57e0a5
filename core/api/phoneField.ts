import * as z from 'zod';
import { toE164 } from '../phone';
import { problem } from './fields';

// Apart from the other fields, so that only forms with a phone load the numbering plans.

/** Left out, it stays as it is; null or blank clears it. */
export const phoneField = z
  .string()
  .trim()
  .max(40, problem('invalid_phone'))
  .refine(
    typed => typed === '' || toE164(typed) !== undefined,
    problem('invalid_phone'),
  )
  .transform(typed => toE164(typed) ?? null)
  .nullish();
