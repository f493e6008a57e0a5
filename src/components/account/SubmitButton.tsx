import type { Submission } from '@molaro/client/account/useSubmission';
import { useIsOffline } from '@molaro/client/state/clientState';
import { useTranslation } from 'react-i18next';
import { Button } from '../common/Button';
import { FailureNotice } from '../common/FailureNotice';

interface Props {
  submission: Submission;
  label?: string;
}

/** A form's main button, under the reason why the last try failed. */
export function SubmitButton({ submission, label }: Props) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  return (
    <>
      <FailureNotice error={submission.error} />
      <Button
        label={label ?? t('common.save')}
        onPress={submission.submit}
        busy={submission.isPending}
        disabled={isOffline}
      />
    </>
  );
}
