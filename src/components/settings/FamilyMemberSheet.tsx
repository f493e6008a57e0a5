import { useFamilyMemberForm } from '@molaro/client/account/useFamilyMemberForm';
import type { FamilyMember } from '@molaro/core/api/family';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../common/FormTextField';
import { FormSheet } from './FormSheet';

interface Props {
  member?: FamilyMember;
  onClose(): void;
}

export function FamilyMemberSheet({ member, onClose }: Props) {
  const { t } = useTranslation();
  const { control, submission } = useFamilyMemberForm(member, onClose);
  return (
    <FormSheet
      title={t(member ? 'account.family.edit' : 'account.family.add')}
      submission={submission}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="fullName"
        label={t('account.profile.fullName')}
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="birthYear"
        label={t('account.profile.birthYear')}
        inputMode="numeric"
        maxLength={4}
      />
    </FormSheet>
  );
}
