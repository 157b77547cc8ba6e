import { focusManager, noop, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import type { Connectivity } from '../ports/connectivity';
import { backoffMs } from './backoff';
import { api } from './client';

/** Like any call, this one settles whether the app is online. */
export const probeServer = () => api('getHealth', {}).then(noop, noop);

/**
 * Online means that the server answers. Losing the network or a reply takes the app offline, and
 * it then probes until a reply brings it back. Returns a function that stops watching.
 */
export function watchReachability(connectivity: Connectivity): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function keepProbing(failures = 0) {
    clearTimeout(timer);
    if (onlineManager.isOnline() || !focusManager.isFocused()) return;
    timer = setTimeout(() => {
      void probeServer();
      keepProbing(failures + 1);
    }, backoffMs(failures));
  }

  function probeIfOffline() {
    if (!onlineManager.isOnline()) void probeServer();
  }

  const stopFollowing = onlineManager.subscribe(() => keepProbing());
  const stopListening = connectivity.subscribe((isConnected) =>
    isConnected ? probeIfOffline() : onlineManager.setOnline(false),
  );
  const appState = AppState.addEventListener('change', (state) => {
    // iOS is 'inactive' under a system dialog, such as a card sheet, and the app runs on.
    focusManager.setFocused(state !== 'background');
    if (state === 'active') probeIfOffline();
    keepProbing();
  });

  return () => {
    stopFollowing();
    stopListening();
    appState.remove();
    clearTimeout(timer);
  };
}
