import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { Query } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';
import { onSignOut, useSession } from '../stores/session';
import { queryClient } from './queryClient';

/** Raise this when a reply changes shape, and phones will drop what they have stored. */
const CACHE_VERSION = 1;
const MS_PER_DAY = 86_400_000;

function shouldPersistQuery({ state, gcTime, queryKey }: Query): boolean {
  // Clearing the cache on sign-out triggers a save for each removed query.
  if (!useSession.getState().user) return false;
  // Grids are large and soon out of date.
  const keptDays = queryKey[1] === 'availability' ? 1 : 90;
  const isRecent = Date.now() - state.dataUpdatedAt < keptDays * MS_PER_DAY;
  // Not by status: a read whose latest refetch failed still has data to show.
  return state.data !== undefined && gcTime === Infinity && isRecent;
}

const options = {
  queryClient,
  persister: createAsyncStoragePersister({ storage: AsyncStorage, key: 'splitstep.cache' }),
  maxAge: Infinity,
  dehydrateOptions: { shouldDehydrateQuery: shouldPersistQuery },
  /** A stored cache is restored only for the version and the account that wrote it. */
  get buster() {
    return `${CACHE_VERSION}:${useSession.getState().user?.id}`;
  },
};

export const restoreCache = () => persistQueryClientRestore(options);

/** Stores reads as they arrive and wipes them on sign-out. Returns a function that stops. */
export function keepCacheStored(): () => void {
  const stopStoring = persistQueryClientSubscribe(options);
  const stopWiping = onSignOut(() => {
    queryClient.clear();
    void options.persister.removeClient();
  });
  return () => {
    stopStoring();
    stopWiping();
  };
}
