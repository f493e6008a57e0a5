import type { Submission } from '@molaro/client/account/useSubmission';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Form } from '../common/Form';
import { LeavePageGuard } from '../common/LeavePageGuard';
import { SectionCard } from '../common/SectionCard';
import { SubmitButton } from '../common/SubmitButton';
import { useAskBeforeUnload } from '../common/useAskBeforeUnload';

interface Props {
  title: string;
  submission: Submission;
  children: ReactNode;
}

/** A form with Save at its foot, which asks before unsaved changes are left. */
export function FormCard({ title, submission, children }: Props) {
  const { t } = useTranslation();
  useAskBeforeUnload(submission.hasChanges);

  return (
    <SectionCard title={title}>
      <Form onSubmit={submission.submit}>
        {children}
        <SubmitButton submission={submission} ml="auto">
          {t('common.save')}
        </SubmitButton>
      </Form>
      {submission.hasChanges && <LeavePageGuard />}
    </SectionCard>
  );
}
