import { randomBytes } from 'node:crypto';
import type { Instant } from '@splitstep/shared/utils/instant';
import { sanitizeLine } from '../../server/cli/output';
import { createClock } from '../../test/standIns/clock';
import { createLocalProcessor } from '../../test/standIns/localProcessor';
import { createRecordingPushSender } from '../../test/standIns/recordingPushSender';
import { signInCodeIn, startSmtpCatcher } from '../../test/standIns/smtpCatcher';
import type { StateStore } from './stateStore';

/** A mail or a push. Only mail has a `recipient`. */
interface SentMessage {
  sentAt: Instant;
  title: string;
  text: string;
  recipient?: string;
  signInCode?: string;
}

/** System time plus a stored offset. The offset only grows, because sweeps are irreversible. */
function createDevClock(stateStore: StateStore) {
  const state = stateStore.openMap<number>('clock');
  const getOffsetMinutes = () => state.get('offsetMinutes') ?? 0;
  const clock = createClock();
  clock.advance({ minutes: getOffsetMinutes() });
  return {
    now: clock.now,
    getOffsetMinutes,
    advanceMinutes(minutes: number) {
      clock.advance({ minutes });
      state.set('offsetMinutes', getOffsetMinutes() + minutes);
    },
  };
}

/** Generated once per database, so that access tokens stay valid across restarts. */
export function loadJwtSecret(stateStore: StateStore): string {
  const secrets = stateStore.openMap<string>('secrets');
  const secret = secrets.get('jwt') ?? randomBytes(32).toString('hex');
  secrets.set('jwt', secret);
  return secret;
}

export type StandIns = Awaited<ReturnType<typeof startStandIns>>;

export async function startStandIns(stateStore: StateStore) {
  const clock = createDevClock(stateStore);
  const messages: SentMessage[] = [];

  const smtp = await startSmtpCatcher((mail) => {
    const { to: recipient, subject: title, text } = mail;
    const signInCode = signInCodeIn(mail);
    messages.push({ sentAt: clock.now(), recipient, title, text, signInCode });
    const line = signInCode
      ? `Sign-in code for ${recipient}: ${signInCode}`
      : `Mail to ${recipient}: ${title}`;
    console.log(sanitizeLine(line));
  });
  const push = createRecordingPushSender();
  push.onPush(({ title, body }) => messages.push({ sentAt: clock.now(), title, text: body }));

  return { clock, smtp, push, messages, processor: createLocalProcessor(stateStore.openMap) };
}
