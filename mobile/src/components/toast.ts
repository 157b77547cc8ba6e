export interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
}

type ToastListener = (toast: Toast | undefined) => void;

const listeners = new Set<ToastListener>();

/** Replaces the toast on screen. It can be called outside React. */
export function showToast(toast: Toast) {
  listeners.forEach((listener) => listener({ ...toast }));
}

export function dismissToast() {
  listeners.forEach((listener) => listener(undefined));
}

export function onToast(listener: ToastListener) {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}
