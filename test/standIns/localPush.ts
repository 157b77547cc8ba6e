import type { PushMessage, PushService } from '../../mobile/src/ports/push';

export function createLocalPush() {
  const handlers = new Set<(message: PushMessage) => void>();

  const push = {
    token: 'local-device-token',
    /** How the player answers the system's question. */
    allows: true,
    timesAsked: 0,

    emit: (message: PushMessage) => handlers.forEach((handler) => handler(message)),

    async requestPermission(): Promise<boolean> {
      push.timesAsked += 1;
      return push.allows;
    },
    getDeviceToken: async (): Promise<string | null> => (push.allows ? push.token : null),
    onMessage(handler: (message: PushMessage) => void) {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
  };
  return push satisfies PushService;
}
