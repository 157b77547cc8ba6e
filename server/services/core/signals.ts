import { sql } from 'kysely';
import type { LiveEvent, SlotChange, Topic } from '@splitstep/shared/api/types';
import { inBatches } from '@splitstep/shared/utils/batches';

export const SIGNAL_CHANNEL = 'splitstep';

/** Whose sockets to close: all of a player's, or those of one device or one club. */
export interface Revocation {
  userId: string;
  sessionId?: string;
  clubId?: string;
}

type ClubEvent = Extract<LiveEvent, { clubId: string }>;

/** What a commit tells every server process. An event without `userIds` is for the whole club. */
export type Signal = { event: ClubEvent; userIds?: string[] } | { revoke: Revocation };

export interface Signalling {
  signals: Signal[];
}

// NOTIFY takes 8,000 bytes, so ids go in small batches. All of it is ASCII.
const MAX_PAYLOAD = 7900;
const IDS_PER_SIGNAL = 150;

/** Has every open app at the club refetch these topics. */
export function tellClub(tx: Signalling, clubId: string, ...topics: Topic[]): void {
  tx.signals.push({ event: { type: 'changed', clubId, topics } });
}

/** Has these players' apps refetch the club's topics, whichever club they have open. */
export function tellPlayers(
  tx: Signalling,
  clubId: string,
  players: string[],
  ...topics: Topic[]
): void {
  for (const userIds of inBatches(players, IDS_PER_SIGNAL)) {
    tx.signals.push({ event: { type: 'changed', clubId, topics }, userIds });
  }
}

export function tellGrids(tx: Signalling, clubId: string, change: SlotChange): void {
  for (const resourceIds of inBatches(change.resourceIds, IDS_PER_SIGNAL)) {
    tx.signals.push({ event: { type: 'slots', clubId, changes: [{ ...change, resourceIds }] } });
  }
}

export function revokeSockets(tx: Signalling, revoke: Revocation): void {
  tx.signals.push({ revoke });
}

/** Numbered, since PostgreSQL drops a payload that repeats within a transaction. */
export interface SignalPayload {
  part: number;
  signals: Signal[];
}

function toPayloads(signals: Signal[]): string[] {
  const payloads: SignalPayload[] = [];
  let size = Infinity;
  for (const signal of signals) {
    const length = JSON.stringify(signal).length + 1;
    if (size + length > MAX_PAYLOAD) {
      payloads.push({ part: payloads.length, signals: [] });
      size = 0;
    }
    payloads.at(-1)?.signals.push(signal);
    size += length;
  }
  return payloads.map((payload) => JSON.stringify(payload));
}

export const buildNotifyStatements = (signals: Signal[]) =>
  toPayloads(signals).map((payload) => sql`notify ${sql.id(SIGNAL_CHANNEL)}, ${sql.lit(payload)}`);
