import { familyMemberBody, type FamilyMember } from '@molaro/core/api/family';
import { useForm } from 'react-hook-form';
import { formResolver } from '../formResolver';
import { useSaveFamilyMember } from '../queries/family';
import { textOf, typedNumber } from './typedNumber';
import { useSubmission } from './useSubmission';

const schema = familyMemberBody.extend({
  birthYear: typedNumber(familyMemberBody.shape.birthYear),
});

export function useFamilyMemberForm(
  saved: FamilyMember | undefined,
  onSaved: () => void,
) {
  const save = useSaveFamilyMember();
  const form = useForm({
    resolver: formResolver(schema),
    defaultValues: {
      fullName: saved?.fullName ?? '',
      birthYear: textOf(saved?.birthYear),
    },
  });
  const submission = useSubmission(
    form,
    body => save.mutateAsync({ ...body, id: saved?.id }),
    onSaved,
  );
  return { control: form.control, submission };
}
