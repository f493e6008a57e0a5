import type { Submission } from '@molaro/client/account/useSubmission';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useBlocker } from 'react-router';
import { DiscardDialog } from '../common/DiscardDialog';
import { Form } from '../common/Form';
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
  const blocker = useBlocker(submission.hasChanges);
  useAskBeforeUnload(submission.hasChanges);

  return (
    <SectionCard title={title}>
      <Form onSubmit={submission.submit}>
        {children}
        <SubmitButton submission={submission} ml="auto" miw={140}>
          {t('common.save')}
        </SubmitButton>
      </Form>
      {blocker.state === 'blocked' && (
        <DiscardDialog onKeep={blocker.reset} onDiscard={blocker.proceed} />
      )}
    </SectionCard>
  );
}
