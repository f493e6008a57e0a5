import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import type { MutationStatus } from '@tanstack/react-query';
import { useState } from 'react';
import { DiscardDialog } from './DiscardDialog';

interface Props {
  hasChanges: boolean;
  /** Lets the screen leave by itself once it has saved. */
  saveStatus?: MutationStatus;
}

/** Asks before a screen with unsaved text is left, by the arrow, a swipe or Android's back button. */
export function LeaveGuard({ hasChanges, saveStatus }: Props) {
  const navigation = useNavigation();
  const [heldAction, setHeldAction] = useState<NavigationAction | null>(null);
  const isHandedOver = saveStatus === 'pending' || saveStatus === 'success';

  usePreventRemove(hasChanges && !isHandedOver, ({ data }) =>
    setHeldAction(data.action),
  );

  return (
    heldAction && (
      <DiscardDialog
        onKeep={() => setHeldAction(null)}
        onDiscard={() => {
          setHeldAction(null);
          navigation.dispatch(heldAction);
        }}
      />
    )
  );
}
