import { visitTypeBody, type VisitType } from '@molaro/core/api/visitTypes';
import { useForm } from 'react-hook-form';
import * as z from 'zod';
import { formResolver } from '../formResolver';
import { useSaveVisitType } from '../queries/visitTypes';
import { priceOf, textOf, typedNumber } from './typedNumber';
import { useSubmission } from './useSubmission';

const schema = visitTypeBody.extend({
  minutes: typedNumber(visitTypeBody.shape.minutes),
  price: z.preprocess(priceOf, visitTypeBody.shape.price),
});

export function useVisitTypeForm(
  saved: VisitType | undefined,
  onSaved: () => void,
) {
  const save = useSaveVisitType();
  const form = useForm({
    resolver: formResolver(schema),
    defaultValues: {
      name: saved?.name ?? '',
      minutes: textOf(saved?.minutes),
      price: textOf(saved?.price),
    },
  });
  const submission = useSubmission(
    form,
    body => save.mutateAsync({ ...body, id: saved?.id }),
    onSaved,
  );
  return { control: form.control, submission };
}
