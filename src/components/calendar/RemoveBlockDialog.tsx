import { useCalendarWords } from '@molaro/client/calendar/useCalendarWords';
import { useRemoveBlock } from '@molaro/client/queries/calendar';
import { useIsOffline } from '@molaro/client/state/clientState';
import type { Block } from '@molaro/core/api/calendar';
import Ban from 'lucide-react-native/icons/ban';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../common/Dialog';
import { FailureNotice } from '../common/FailureNotice';
import { useToast } from '../common/Toast';

interface Props {
  block: Block;
  onClose(): void;
}

export function RemoveBlockDialog({ block, onClose }: Props) {
  const { t } = useTranslation();
  const words = useCalendarWords();
  const toast = useToast();
  const isOffline = useIsOffline();
  const remove = useRemoveBlock();

  function finish() {
    toast(t('calendar.block.removed'));
    onClose();
  }

  return (
    <Dialog
      visible
      danger
      icon={Ban}
      title={t('calendar.block.removeTitle')}
      message={words.block(block)}
      confirmLabel={t('common.remove')}
      disabled={isOffline}
      busy={remove.isPending}
      onConfirm={() => remove.mutate(block.id, { onSuccess: finish })}
      onClose={onClose}
    >
      <FailureNotice error={remove.error} />
    </Dialog>
  );
}
