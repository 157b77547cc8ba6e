import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const onOnlineChange = (notify: () => void) => onlineManager.subscribe(notify);
const onFocusChange = (notify: () => void) => focusManager.subscribe(notify);

/** True with no network, and with a server that does not answer. Writes are then disabled. */
export const useIsOffline = () =>
  useSyncExternalStore(onOnlineChange, () => !onlineManager.isOnline());

/** Online and in the foreground. Work that must catch up runs each time this turns true. */
export function useIsInTouch(): boolean {
  const isOffline = useIsOffline();
  return useSyncExternalStore(onFocusChange, () => focusManager.isFocused()) && !isOffline;
}
