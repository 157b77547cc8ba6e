import { z } from 'zod';
import { APP_ID, PUSH_CHANNEL } from '@splitstep/shared/api/values';
import type { Push, PushResult, PushSender } from '../ports/pushSender';

// Shorter than a job's expiry, so that no other process takes the job while this one waits.
const TIMEOUT_MS = 30_000;
const DEAD_TOKEN = /Unregistered|Requested entity was not found/;

const gatewayReply = z.object({
  logs: z
    .array(
      z.object({
        type: z.string(),
        notif_id: z.string().optional(),
        error: z.string().default(''),
      }),
    )
    .nullish(),
});

/** Each platform in the shape that expo-notifications reads there. */
function payloadFor({ platform, title, body, data }: Push) {
  if (platform === 'ios') {
    const alert = { title, message: body, sound: 'default' };
    return { platform: 1, topic: APP_ID, push_type: 'alert', ...alert, data: { body: data } };
  }
  // No `topic` here: on Android it would broadcast.
  const content = { title, message: body, channelId: PUSH_CHANNEL, body: JSON.stringify(data) };
  return { platform: 2, priority: 'high', data: content };
}

/** Posts to a gorush gateway, which reports failures only when it runs with `core.sync: true`. */
export function createGorushSender(gatewayUrl: string): PushSender {
  return {
    async send(pushes) {
      // Its log masks tokens, so each push is one token, known by its place in the batch.
      const notifications = pushes.map((push, at) => ({
        notif_id: String(at),
        tokens: [push.token],
        ...payloadFor(push),
      }));
      const response = await fetch(`${gatewayUrl.replace(/\/$/, '')}/api/push`, {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify({ notifications }),
        signal: AbortSignal.timeout(TIMEOUT_MS),
      });
      const answer = await response.text();
      if (!response.ok) throw new Error(`The push gateway answered ${response.status}`);

      const { logs } = gatewayReply.parse(JSON.parse(answer));
      return notifications.map(({ notif_id }): PushResult => {
        const failure = logs?.find(
          (log) => log.type === 'failed-push' && log.notif_id === notif_id,
        );
        if (!failure) return 'sent';
        return DEAD_TOKEN.test(failure.error) ? 'dead' : 'failed';
      });
    },
  };
}
