import { livePath } from '@splitstep/shared/api/routes';
import type { LiveEvent } from '@splitstep/shared/api/types';
import { LIVE_BEAT_SECONDS, liveCloseCodes } from '@splitstep/shared/api/values';
import { syncClock } from '../stores/serverClock';
import { backoffMs } from './backoff';
import { credentials } from './client';
import { probeServer } from './reachability';

const READY_WITHIN_MS = 10_000;
const SILENCE_LIMIT_MS = LIVE_BEAT_SECONDS * 2.5 * 1000;

interface LiveOptions {
  apiUrl: string;
  clubId: string;
  onEvent: (event: LiveEvent) => void;
  /** Events are being missed, until the next `ready`. */
  onDrop: () => void;
  onNotAMember: () => void;
}

/** Keeps one socket open to a club, until the returned function is called. */
export function openLiveChannel({ apiUrl, clubId, onEvent, onDrop, onNotAMember }: LiveOptions) {
  let socket: WebSocket | undefined;
  /** The watchdog while there is a socket, and the wait for the next while there is none. */
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;
  let isClosed = false;

  function after(ms: number, action: () => void) {
    clearTimeout(timer);
    timer = setTimeout(action, ms);
  }

  function hangUp() {
    clearTimeout(timer);
    if (!socket) return;
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
    socket = undefined;
  }

  function retryLater() {
    if (isClosed) return;
    hangUp();
    onDrop();
    void probeServer();
    after(backoffMs(failures++), connect);
  }

  /** An expired token is routine, so the first retry comes at once and shows nothing. */
  function retryWithNewToken(rejected: string) {
    hangUp();
    if (credentials().accessToken() !== rejected) return connect();
    credentials()
      .refresh(rejected)
      .then(failures++ === 0 ? connect : retryLater, retryLater);
  }

  function connect() {
    const token = credentials().accessToken();
    if (isClosed || !token) return;

    socket = new WebSocket(apiUrl.replace(/^http/, 'ws') + livePath(clubId));
    after(READY_WITHIN_MS, retryLater);
    socket.onopen = () => socket?.send(JSON.stringify({ token }));
    socket.onmessage = ({ data }) => {
      const event = JSON.parse(String(data)) as LiveEvent;
      after(SILENCE_LIMIT_MS, retryLater);
      if ('now' in event) syncClock(event.now);
      if (event.type === 'ready') failures = 0;
      onEvent(event);
    };
    socket.onclose = ({ code }) => {
      if (code === liveCloseCodes.unauthenticated) return retryWithNewToken(token);
      if (code === liveCloseCodes.notAMember) onNotAMember();
      retryLater();
    };
  }

  connect();
  return () => {
    isClosed = true;
    hangUp();
  };
}
