import { useEffect, useState } from 'react';
import { connectApi, credentials } from '../api/client';
import { keepCacheStored, restoreCache } from '../api/offlineCache';
import { watchReachability } from '../api/reachability';
import type { Services } from '../ports/services';
import { useCarts } from '../stores/carts';
import { useHolds } from '../stores/holds';
import { usePushPermissionStore } from '../stores/pushPermission';
import { useServerClock } from '../stores/serverClock';
import { endSession, useSession } from '../stores/session';
import { loadMyClubs } from './account';
import { speakPlayersLanguage } from './format';

async function restoreSession() {
  // Either can outlive the other: tokens survive a reinstall, and a backup brings only the rest.
  if (!credentials().accessToken()) endSession();
  if (!useSession.getState().user) await credentials().retire();
}

async function restore(services: Services) {
  // Storage that cannot be read costs what it held, and never stops the app from starting.
  const report = (error: unknown) => services.crashReporter.recordError(error);
  await Promise.all([
    connectApi(services).catch(report),
    useSession.persist.rehydrate(),
    useServerClock.persist.rehydrate(),
    useCarts.persist.rehydrate(),
    useHolds.persist.rehydrate(),
    usePushPermissionStore.persist.rehydrate(),
  ]);
  await restoreSession().catch(report);
  await restoreCache().catch(report);
  speakPlayersLanguage();

  const { user } = useSession.getState();
  if (user) await loadMyClubs(user);
}

/** Reads back what the phone has stored. True once the first screen can be chosen. */
export function useStartUp(services: Services): boolean {
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    void restore(services).then(() => setIsRestored(true));
    return watchReachability(services.connectivity);
  }, [services]);
  useEffect(() => (isRestored ? keepCacheStored() : undefined), [isRestored]);

  return isRestored;
}
