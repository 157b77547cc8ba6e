export interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
}

const listeners = new Set<(toast: Toast) => void>();

/** Replaces the toast on screen. It can be called outside React. */
export function showToast(toast: Toast) {
  listeners.forEach((listener) => listener({ ...toast }));
}

export function onToast(listener: (toast: Toast) => void) {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}
