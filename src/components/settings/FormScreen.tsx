import type { Submission } from '@molaro/client/account/useSubmission';
import type { ReactNode } from 'react';
import { SubmitButton } from '../account/SubmitButton';
import { LeaveGuard } from '../common/LeaveGuard';
import { ScrollScreen } from '../common/Screen';

interface Props {
  submission: Submission;
  /** Shown above the Save button. */
  notice?: ReactNode;
  children: ReactNode;
}

/** A form with Save at its foot, which asks before unsaved changes are left. */
export function FormScreen({ submission, notice, children }: Props) {
  return (
    <ScrollScreen
      footer={
        <>
          {notice}
          <SubmitButton submission={submission} />
        </>
      }
    >
      {children}
      <LeaveGuard
        hasChanges={submission.hasChanges}
        saveStatus={submission.status}
      />
    </ScrollScreen>
  );
}
