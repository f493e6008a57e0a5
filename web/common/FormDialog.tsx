import { Modal } from '@mantine/core';
import type { ReactNode } from 'react';
import { DiscardGuard } from './DiscardGuard';
import { LeavePageGuard } from './LeavePageGuard';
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
  useReturnFocus();
  return (
    <>
      <DiscardGuard hasChanges={hasChanges} onClose={onClose}>
        {({ close, isAsking }) => (
          <Modal
            opened
            title={title}
            size={560}
            centered={false}
            closeOnEscape={!isCovered && !isAsking}
            onClose={close}
          >
            {children}
          </Modal>
        )}
      </DiscardGuard>
      {hasChanges && !isCovered && <LeavePageGuard />}
    </>
  );
}
