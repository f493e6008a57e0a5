import { useMutation } from '@tanstack/react-query';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { ApiError } from '../connection/ApiError';

export type Submission = ReturnType<typeof useSubmission>;

/** Sends a valid form, once at a time. What the server finds wrong with a field shows beside it. */
export function useSubmission<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  send: (output: Output) => Promise<unknown>,
  onSent?: () => void,
) {
  const isField = (name: string): name is FieldPath<Values> =>
    name in form.getValues();

  function problemsOf(error: unknown) {
    const fields = error instanceof ApiError ? error.reply.fields : undefined;
    return Object.entries(fields ?? {}).flatMap(([path, message]) => {
      // Forms are flat, where the API nests the dentist's fields.
      const name = path.replace('dentist.', '');
      return isField(name) ? [{ name, message }] : [];
    });
  }

  const { mutate, status, isPending, error, reset } = useMutation({
    mutationFn: send,
    onError(failure) {
      problemsOf(failure).forEach(({ name, message }, index) =>
        form.setError(name, { message }, { shouldFocus: index === 0 }),
      );
    },
  });

  return {
    submit: form.handleSubmit(output => {
      if (!isPending) {
        mutate(output, { onSuccess: () => onSent?.() });
      }
    }),
    hasChanges: form.formState.isDirty,
    status,
    isPending,
    /** A failure that belongs to no field. */
    error: problemsOf(error).length === 0 ? error : null,
    reset,
  };
}
