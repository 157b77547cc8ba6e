import type { LiveEvent, Topic } from '@splitstep/shared/api/types';
import { filterRecords } from './records';

/** `filter` selects sockets by `clubId`, `userId` or `sessionId`. */
export function emitEvent({ store }, filter, event: LiveEvent) {
  for (const socket of filterRecords(store.sockets, filter)) socket.onEvent(event);
}

export function closeSockets({ store }, filter, closeCode: number) {
  const sockets = filterRecords(store.sockets, filter);
  store.sockets = store.sockets.filter((socket) => !sockets.includes(socket));
  for (const socket of sockets) socket.onClose(closeCode);
}

export const emitClubChange = (ctx, ...topics: Topic[]) =>
  emitEvent(ctx, { clubId: ctx.club.id }, { type: 'changed', clubId: ctx.club.id, topics });

export const emitPlayerChange = (ctx, userId: string, ...topics: Topic[]) =>
  emitEvent(ctx, { userId }, { type: 'changed', clubId: ctx.club.id, topics });
