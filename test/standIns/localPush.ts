import type { PushMessage, PushService } from '../../mobile/src/ports/push';

export function createLocalPush() {
  const handlers = new Set<(message: PushMessage) => void>();
  let launchMessage: PushMessage | undefined;

  const push = {
    token: 'local-device-token',
    /** How the player answers the system's question. */
    allows: true,
    timesAsked: 0,

    /** A tap with no subscriber is delivered to the first one, like the tap that launches an app. */
    emit(message: PushMessage) {
      if (handlers.size === 0 && message.opened) launchMessage = message;
      handlers.forEach((handler) => handler(message));
    },

    async requestPermission(): Promise<boolean> {
      push.timesAsked += 1;
      return push.allows;
    },
    getDeviceToken: async (): Promise<string | null> => (push.allows ? push.token : null),
    onMessage(handler: (message: PushMessage) => void) {
      handlers.add(handler);
      if (launchMessage) handler(launchMessage);
      launchMessage = undefined;
      return () => void handlers.delete(handler);
    },
  };
  return push satisfies PushService;
}
