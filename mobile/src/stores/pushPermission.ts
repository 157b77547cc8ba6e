import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { storedAs } from './deviceStorage';

interface PushPermissionState {
  /** The player has answered the system's permission dialog. */
  wasRequested: boolean;
  /** The player has closed the "notifications are off" notice on Home. */
  isNoticeDismissed: boolean;
}

/** Survives sign-out, because the permission belongs to the installation and not to an account. */
export const usePushPermissionStore = create<PushPermissionState>()(
  persist(
    (): PushPermissionState => ({ wasRequested: false, isNoticeDismissed: false }),
    storedAs('pushPermission'),
  ),
);

export function recordPermissionRequest() {
  usePushPermissionStore.setState({ wasRequested: true });
}

export function dismissPermissionNotice() {
  usePushPermissionStore.setState({ isNoticeDismissed: true });
}
