import { Modal } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { DiscardDialog } from './DiscardDialog';
import { useAskBeforeUnload } from './useAskBeforeUnload';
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
  hasChanges = false,
  isCovered,
  onClose,
  children,
}: Props) {
  const [isAsking, setIsAsking] = useState(false);
  useReturnFocus();
  useAskBeforeUnload(hasChanges);
  return (
    <>
      <Modal
        opened
        title={title}
        size={560}
        centered={false}
        closeOnEscape={!isCovered && !isAsking}
        onClose={hasChanges ? () => setIsAsking(true) : onClose}
      >
        {children}
      </Modal>
      {isAsking && (
        <DiscardDialog onKeep={() => setIsAsking(false)} onDiscard={onClose} />
      )}
    </>
  );
}
