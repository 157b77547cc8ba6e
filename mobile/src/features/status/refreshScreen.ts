import { onlineManager } from '@tanstack/react-query';
import { queryClient } from '../../api/queryClient';
import { probeServer } from '../../api/reachability';

/** Pull to refresh. `Screen` has it already; a list that scrolls by itself takes it as `onRefresh`. */
export function refreshScreen(): Promise<unknown> {
  if (!onlineManager.isOnline()) return probeServer();
  return new Promise((resolve) => {
    // Reads that lose the server wait for its return, which the spinner must not.
    const stopWatching = onlineManager.subscribe(resolve);
    void queryClient.refetchQueries({ type: 'active' }).then(resolve).finally(stopWatching);
  });
}
