import { useState, type ReactNode } from 'react';
import { DiscardDialog } from './DiscardDialog';
import { useAskBeforeUnload } from './useAskBeforeUnload';

interface Props {
  hasChanges: boolean;
  onClose(): void;
  children(guard: { close(): void; isAsking: boolean }): ReactNode;
}

/** Hands a dialog a way to close that asks before typed text is lost. */
export function DiscardGuard({ hasChanges, onClose, children }: Props) {
  const [isAsking, setIsAsking] = useState(false);
  const close = hasChanges ? () => setIsAsking(true) : onClose;
  useAskBeforeUnload(hasChanges);
  return (
    <>
      {children({ close, isAsking })}
      {isAsking && (
        <DiscardDialog onKeep={() => setIsAsking(false)} onDiscard={onClose} />
      )}
    </>
  );
}
