import { useCalendarWords } from '@molaro/client/calendar/useCalendarWords';
import { useRemoveBlock } from '@molaro/client/queries/calendar';
import { useIsOffline } from '@molaro/client/state/clientState';
import type { Block } from '@molaro/core/api/calendar';
import { Ban } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { useReturnFocus } from '../common/useReturnFocus';
import { useToasts } from '../common/useToasts';

export function RemoveBlockDialog({
  block,
  onClose,
}: {
  block: Block;
  onClose(): void;
}) {
  const { t } = useTranslation();
  const words = useCalendarWords();
  const toasts = useToasts();
  const isOffline = useIsOffline();
  const remove = useRemoveBlock();
  useReturnFocus();

  function finish() {
    toasts.showSuccess(t('calendar.block.removed'));
    onClose();
  }

  return (
    <ConfirmDialog
      opened
      isDestructive
      icon={Ban}
      title={t('calendar.block.removeTitle')}
      message={words.block(block)}
      confirmLabel={t('common.remove')}
      isDisabled={isOffline}
      isPending={remove.isPending}
      error={remove.error}
      onConfirm={() => remove.mutate(block.id, { onSuccess: finish })}
      onClose={onClose}
    />
  );
}
