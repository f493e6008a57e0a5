import type { Submission } from '@molaro/client/account/useSubmission';
import { useTranslation } from 'react-i18next';
import { SaveButton } from '../common/SaveButton';

interface Props {
  submission: Submission;
  label?: string;
}

export function SubmitButton({ submission, label }: Props) {
  const { t } = useTranslation();
  return (
    <SaveButton
      label={label ?? t('common.save')}
      error={submission.error}
      onPress={submission.submit}
      busy={submission.isPending}
    />
  );
}
