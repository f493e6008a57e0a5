import { zodResolver } from '@hookform/resolvers/zod';
import { fieldProblemOf } from '@molaro/core/api/fields';
import type { FieldValues, Resolver } from 'react-hook-form';
import type { ZodType } from 'zod';

/** Checks a form by a schema from core/. Its errors are problem codes, for `useErrorText`. */
export function formResolver<Input extends FieldValues, Output>(
  schema: ZodType<Output, Input>,
): Resolver<Input, unknown, Output> {
  return zodResolver(schema, { error: fieldProblemOf });
}
