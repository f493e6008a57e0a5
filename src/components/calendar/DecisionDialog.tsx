import {
  useDecisionForm,
  type FinalDecision,
} from '@molaro/client/calendar/decisions';
import { useIsOffline } from '@molaro/client/state/clientState';
import { MAX_REASON_LENGTH } from '@molaro/core/limits';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import UserX from 'lucide-react-native/icons/user-x';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../common/Dialog';
import { FailureNotice } from '../common/FailureNotice';
import { FormTextField } from '../common/FormTextField';
import { useToast } from '../common/Toast';

const icons = {
  declined: CalendarX,
  cancelled: CalendarX,
  completed: CircleCheck,
  no_show: UserX,
};

interface Props {
  decision: FinalDecision;
  onClose(): void;
}

export function DecisionDialog({ decision, onClose }: Props) {
  const { t } = useTranslation();
  const toast = useToast();
  const isOffline = useIsOffline();
  const { form, submit, save, callsOff, question, reasonLabel } =
    useDecisionForm(decision, message => {
      toast(message);
      onClose();
    });

  return (
    <Dialog
      {...question}
      visible
      icon={icons[decision.status]}
      closeLabel={t('common.back')}
      danger={callsOff}
      disabled={isOffline}
      busy={save.isPending}
      onConfirm={submit}
      onClose={onClose}
    >
      {reasonLabel !== undefined && (
        <FormTextField
          control={form.control}
          name="cancelReason"
          label={reasonLabel}
          maxLength={MAX_REASON_LENGTH}
          multiline
        />
      )}
      <FailureNotice error={save.error} />
    </Dialog>
  );
}
