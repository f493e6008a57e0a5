import type { Submission } from '@molaro/client/account/useSubmission';
import { type ReactNode } from 'react';
import { SubmitButton } from '../account/SubmitButton';
import { GuardedSheet } from '../common/GuardedSheet';

interface Props {
  title: string;
  submission: Submission;
  onClose(): void;
  children: ReactNode;
}

export function FormSheet({ title, submission, onClose, children }: Props) {
  return (
    <GuardedSheet
      title={title}
      hasChanges={submission.hasChanges}
      onClose={onClose}
    >
      {children}
      <SubmitButton submission={submission} />
    </GuardedSheet>
  );
}
