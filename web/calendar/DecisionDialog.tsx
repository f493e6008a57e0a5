import { Textarea } from '@mantine/core';
import {
  useDecisionForm,
  type FinalDecision,
} from '@molaro/client/calendar/decisions';
import { useIsOffline } from '@molaro/client/state/clientState';
import { useErrorText } from '@molaro/client/strings/useErrorText';
import { MAX_REASON_LENGTH } from '@molaro/core/limits';
import { CalendarX, CircleCheck, UserX } from 'lucide-react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { DiscardGuard } from '../common/DiscardGuard';
import { useReturnFocus } from '../common/useReturnFocus';
import { useToasts } from '../common/useToasts';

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
  const errorText = useErrorText();
  const toasts = useToasts();
  const { form, submit, save, callsOff, question, reasonLabel } =
    useDecisionForm(decision, message => {
      toasts.showSuccess(message);
      onClose();
    });
  const reason = useWatch({ control: form.control, name: 'cancelReason' });
  const isOffline = useIsOffline();
  useReturnFocus();

  return (
    <DiscardGuard hasChanges={Boolean(reason)} onClose={onClose}>
      {({ close, isAsking }) => (
        <ConfirmDialog
          {...question}
          opened
          icon={icons[decision.status]}
          cancelLabel={t('common.back')}
          isDestructive={callsOff}
          isDisabled={isOffline}
          isPending={save.isPending}
          isCovered={isAsking}
          error={save.error}
          onConfirm={submit}
          onClose={close}
        >
          {reasonLabel && (
            <Textarea
              label={reasonLabel}
              rows={3}
              maxLength={MAX_REASON_LENGTH}
              error={errorText.ofField(form.formState.errors.cancelReason)}
              {...form.register('cancelReason')}
            />
          )}
        </ConfirmDialog>
      )}
    </DiscardGuard>
  );
}
