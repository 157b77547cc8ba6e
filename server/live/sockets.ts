import type { Server } from 'node:http';
import { WebSocketServer, type RawData, type WebSocket } from 'ws';
import { Refusal, refuse } from '@splitstep/shared/api/errors';
import { livePath } from '@splitstep/shared/api/routes';
import { id } from '@splitstep/shared/api/schemas/common';
import { liveHello } from '@splitstep/shared/api/schemas/live';
import type { LiveEvent } from '@splitstep/shared/api/types';
import { LIVE_BEAT_SECONDS, liveCloseCodes } from '@splitstep/shared/api/values';
import { readAccessToken } from '../services/accounts/accessTokens';
import { authorizeMember } from '../services/accounts/authorize';
import { atPresent, type ServerContext } from '../services/core/context';
import { TRY_AGAIN_LATER, type Hub } from './hub';

const MAX_MESSAGE_BYTES = 2048;
const HELLO_MS = 10_000;
const LIVE_PATH = new RegExp(`^${livePath('([^/]+)')}$`);

const send = (socket: WebSocket, event: LiveEvent) => socket.send(JSON.stringify(event));

function tokenIn(hello: RawData): string {
  try {
    return liveHello.parse(JSON.parse((hello as Buffer).toString())).token;
  } catch {
    refuse('unauthenticated');
  }
}

async function admit(
  ctx: ServerContext,
  hub: Hub,
  socket: WebSocket,
  path: string,
  hello: RawData,
): Promise<void> {
  try {
    const bearer = readAccessToken(ctx, tokenIn(hello));
    const clubId = id.safeParse(LIVE_PATH.exec(path)?.[1]).data ?? refuse('not_a_member');
    // Added before the check, so that a sign-out during it still reaches this socket.
    const watcher = { ...bearer, socket, clubId, isAuthorized: false };
    hub.add(watcher);
    if (socket.readyState !== socket.OPEN) return;
    await authorizeMember(ctx, bearer, clubId);
    watcher.isAuthorized = true;
    send(socket, { type: 'ready', now: ctx.clock.now() });
  } catch (err) {
    if (err instanceof Refusal) {
      socket.close(
        liveCloseCodes[err.code === 'unauthenticated' ? 'unauthenticated' : 'notAMember'],
      );
    } else {
      ctx.log.error({ err }, 'socket could not be authorised');
      socket.close(TRY_AGAIN_LATER);
    }
  }
}

/** Accepts live sockets on the HTTP server. Returns a function that closes them all. */
export function serveSockets(ctx: ServerContext, server: Server, hub: Hub): () => void {
  const sockets = new WebSocketServer({ noServer: true, maxPayload: MAX_MESSAGE_BYTES });
  const silent = new WeakSet<WebSocket>();

  server.on('upgrade', (request, stream, head) => {
    sockets.handleUpgrade(request, stream, head, (socket) => {
      const deadline = setTimeout(() => socket.terminate(), HELLO_MS).unref();
      // ws closes the socket itself after a bad or oversized frame.
      socket.on('error', () => undefined).on('pong', () => silent.delete(socket));
      socket.once('message', (hello) => {
        clearTimeout(deadline);
        socket.once('message', () => socket.close(liveCloseCodes.overLimit));
        void admit(atPresent(ctx), hub, socket, request.url ?? '', hello);
      });
    });
  });

  // The ping finds dead apps. The beat lets an app, which cannot see pings, find a dead server.
  const heartbeat = setInterval(() => {
    const now = ctx.clock.now();
    for (const socket of sockets.clients) {
      if (silent.has(socket)) {
        socket.terminate();
        continue;
      }
      silent.add(socket);
      socket.ping();
      send(socket, { type: 'beat', now });
    }
  }, LIVE_BEAT_SECONDS * 1000);

  return () => {
    clearInterval(heartbeat);
    sockets.close();
    for (const socket of sockets.clients) socket.terminate();
  };
}
