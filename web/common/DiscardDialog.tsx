import { PencilOff } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from './ConfirmDialog';
import { useReturnFocus } from './useReturnFocus';

export function DiscardDialog({
  onKeep,
  onDiscard,
}: {
  onKeep(): void;
  onDiscard(): void;
}) {
  const { t } = useTranslation();
  useReturnFocus();
  return (
    <ConfirmDialog
      opened
      isDestructive
      icon={PencilOff}
      title={t('common.discardTitle')}
      message={t('common.discardMessage')}
      cancelLabel={t('common.keepEditing')}
      confirmLabel={t('common.discard')}
      onConfirm={onDiscard}
      onClose={onKeep}
    />
  );
}
