import { useEffect, useState } from 'react';
import { useAccountState } from './useAccount';

const SLOW_SAVE_DELAY_MS = 5000;
const CONFIRMATION_DURATION_MS = 4000;

/**
 * `saving` and `saved` follow only a backlog, that is changes made offline or pending for several seconds.
 * An ordinary online edit therefore stays `idle`.
 *
 * @returns {'idle' | 'offline' | 'saving' | 'saved'}
 */
export function useSyncPhase() {
  const isOnline = useAccountState((state) => state.isOnline);
  const hasPendingChanges = useAccountState((state) => state.pendingCount > 0);
  const [hasBacklog, setHasBacklog] = useState(false);
  if (!isOnline && hasPendingChanges && !hasBacklog) setHasBacklog(true);

  useEffect(() => {
    if (hasBacklog === hasPendingChanges) return undefined;
    const delayMs = hasPendingChanges ? SLOW_SAVE_DELAY_MS : CONFIRMATION_DURATION_MS;
    const timeoutId = setTimeout(() => setHasBacklog(hasPendingChanges), delayMs);
    return () => clearTimeout(timeoutId);
  }, [hasBacklog, hasPendingChanges]);

  if (!isOnline) return 'offline';
  if (!hasBacklog) return 'idle';
  return hasPendingChanges ? 'saving' : 'saved';
}
