import type { Push, PushResult, PushSender } from '../../server/ports/pushSender';

/** Keeps what it is sent, and hands it to whoever plays the phone. */
export function createRecordingPushSender() {
  const pushes: Push[] = [];
  const listeners = new Set<(push: Push) => void>();
  let isDown = false;

  const sender: PushSender = {
    send(batch) {
      if (isDown) return Promise.reject(new Error('The push gateway is down'));
      pushes.push(...batch);
      for (const listener of listeners) batch.forEach((push) => listener(push));
      return Promise.resolve(batch.map((): PushResult => 'sent'));
    },
  };

  return {
    sender,
    sentTo: (token: string) => pushes.filter((push) => push.token === token),
    /** Returns a function that stops listening. */
    onPush(listener: (push: Push) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    setDown(down: boolean) {
      isDown = down;
    },
  };
}
