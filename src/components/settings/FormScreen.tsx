import type { Submission } from '@molaro/client/account/useSubmission';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SubmitButton } from '../account/SubmitButton';
import { LeaveGuard } from '../common/LeaveGuard';
import { ScrollScreen } from '../common/Screen';
import { useToast } from '../common/Toast';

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

/** Gives what a form's screen does once it has saved. */
export function useLeaveSaved(): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  return () => {
    toast(t('common.saved'));
    navigation.goBack();
  };
}
