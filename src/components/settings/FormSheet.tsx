import type { Submission } from '@molaro/client/account/useSubmission';
import { useState, type ReactNode } from 'react';
import { SubmitButton } from '../account/SubmitButton';
import { DiscardDialog } from '../common/DiscardDialog';
import { Sheet } from '../common/Sheet';

interface Props {
  title: string;
  submission: Submission;
  onClose(): void;
  children: ReactNode;
}

export function FormSheet({ title, submission, onClose, children }: Props) {
  const [isAsking, setIsAsking] = useState(false);
  return (
    <Sheet
      visible
      title={title}
      onClose={submission.hasChanges ? () => setIsAsking(true) : onClose}
    >
      {children}
      <SubmitButton submission={submission} />
      {isAsking && (
        <DiscardDialog onKeep={() => setIsAsking(false)} onDiscard={onClose} />
      )}
    </Sheet>
  );
}
