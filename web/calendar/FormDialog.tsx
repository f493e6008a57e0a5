import { Modal } from '@mantine/core';
import { PencilOff } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { useReturnFocus } from './useReturnFocus';

interface Props {
  title: string;
  hasChanges?: boolean;
  /** Another dialog lies on top, and the keyboard belongs to that one. */
  isCovered?: boolean;
  onClose(): void;
  children: ReactNode;
}

/** Open while it is mounted. It asks before typed text is lost. */
export function FormDialog({
  title,
  hasChanges,
  isCovered,
  onClose,
  children,
}: Props) {
  const { t } = useTranslation();
  const [isAsking, setIsAsking] = useState(false);
  useReturnFocus();
  return (
    <>
      <Modal
        opened
        title={title}
        size={560}
        closeOnEscape={!isCovered && !isAsking}
        onClose={hasChanges ? () => setIsAsking(true) : onClose}
      >
        {children}
      </Modal>
      <ConfirmDialog
        opened={isAsking}
        isDestructive
        icon={PencilOff}
        title={t('common.discardTitle')}
        message={t('common.discardMessage')}
        cancelLabel={t('common.keepEditing')}
        confirmLabel={t('common.discard')}
        onConfirm={onClose}
        onClose={() => setIsAsking(false)}
      />
    </>
  );
}
