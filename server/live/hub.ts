import type { WebSocket } from 'ws';
import type { LiveEvent } from '@splitstep/shared/api/types';
import { liveCloseCodes } from '@splitstep/shared/api/values';
import { limits } from '../limits';
import type { Revocation, Signal } from '../services/core/signals';

export interface Watcher {
  socket: WebSocket;
  clubId: string;
  userId: string;
  sessionId: string;
  /** Until the database has confirmed it, a watcher can be revoked but hears nothing. */
  isAuthorized: boolean;
}

export const TRY_AGAIN_LATER = 1013;

export function dropIfBehind(socket: WebSocket): void {
  if (socket.bufferedAmount > limits.socketBacklogBytes) socket.terminate();
}

type Groups = Map<string, Set<Watcher>>;

function join(groups: Groups, key: string, watcher: Watcher): void {
  const group = groups.get(key) ?? new Set();
  groups.set(key, group.add(watcher));
  watcher.socket.once('close', () => {
    group.delete(watcher);
    if (group.size === 0) groups.delete(key);
  });
}

/** Slot changes in a row go as one event, so that a grid never draws half of a move. */
function merged(signals: Signal[]): Signal[] {
  const result: Signal[] = [];
  for (const signal of signals) {
    const last = result.at(-1);
    const [before, event] = [last, signal].map((one) =>
      one && 'event' in one ? one.event : undefined,
    );
    if (before?.type === 'slots' && event?.type === 'slots' && before.clubId === event.clubId) {
      before.changes.push(...event.changes);
    } else {
      result.push(signal);
    }
  }
  return result;
}

/** This process's open sockets, by club and by player. */
export class Hub {
  private readonly byClub: Groups = new Map();
  private readonly byPlayer: Groups = new Map();
  private isListening = false;

  add(watcher: Watcher): void {
    if (!this.isListening) return watcher.socket.close(TRY_AGAIN_LATER);
    if ((this.byPlayer.get(watcher.userId)?.size ?? 0) >= limits.socketsPerPlayer) {
      return watcher.socket.close(liveCloseCodes.overLimit);
    }
    join(this.byClub, watcher.clubId, watcher);
    join(this.byPlayer, watcher.userId, watcher);
  }

  deliver(signals: Signal[]): void {
    for (const signal of merged(signals)) {
      if ('revoke' in signal) this.revoke(signal.revoke);
      else if (signal.userIds)
        for (const id of signal.userIds) this.send(this.byPlayer.get(id), signal.event);
      else this.send(this.byClub.get(signal.event.clubId), signal.event);
    }
  }

  /** Signals are being missed, revocations among them: every app must reconnect and refetch. */
  suspend(): void {
    this.isListening = false;
    for (const group of this.byClub.values()) {
      for (const { socket } of group) socket.close(TRY_AGAIN_LATER);
    }
  }

  resume(): void {
    this.isListening = true;
  }

  private send(watchers: Set<Watcher> | undefined, event: LiveEvent): void {
    if (!watchers) return;
    const message = Buffer.from(JSON.stringify(event));
    for (const { socket, isAuthorized } of watchers) {
      dropIfBehind(socket);
      if (isAuthorized) socket.send(message, { binary: false });
    }
  }

  private revoke({ userId, sessionId, clubId }: Revocation): void {
    for (const watcher of this.byPlayer.get(userId) ?? []) {
      if ((sessionId && sessionId !== watcher.sessionId) || (clubId && clubId !== watcher.clubId))
        continue;
      watcher.socket.close(clubId ? liveCloseCodes.notAMember : liveCloseCodes.unauthenticated);
    }
  }
}
