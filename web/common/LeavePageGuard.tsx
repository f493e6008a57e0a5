import { useBlocker } from 'react-router';
import { DiscardDialog } from './DiscardDialog';

/** While it is mounted, a link or the browser's Back button asks before it opens another page. */
export function LeavePageGuard() {
  const blocker = useBlocker(
    ({ currentLocation, nextLocation }) =>
      currentLocation.pathname !== nextLocation.pathname,
  );
  return (
    blocker.state === 'blocked' && (
      <DiscardDialog onKeep={blocker.reset} onDiscard={blocker.proceed} />
    )
  );
}
