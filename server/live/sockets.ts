import type { IncomingMessage, Server } from 'node:http';
import { WebSocketServer, type RawData, type WebSocket } from 'ws';
import { Refusal, refuse, type ErrorCode } from '@splitstep/shared/api/errors';
import { livePath } from '@splitstep/shared/api/routes';
import { id } from '@splitstep/shared/api/schemas/common';
import { liveHello } from '@splitstep/shared/api/schemas/live';
import type { LiveEvent } from '@splitstep/shared/api/types';
import { LIVE_BEAT_SECONDS, liveCloseCodes } from '@splitstep/shared/api/values';
import { limits } from '../limits';
import type { Throttle } from '../middleware/throttle';
import { readAccessToken } from '../services/accounts/accessTokens';
import { authorizeMember } from '../services/accounts/authorize';
import { atPresent, type ServerContext } from '../services/core/context';
import { dropIfBehind, TRY_AGAIN_LATER, type Hub } from './hub';

const GOING_AWAY = 1001;
const GOODBYE_MS = 2000;
const LIVE_PATH = new RegExp(`^${livePath('([^/]+)')}$`);

const closeCodes: Partial<Record<ErrorCode, number>> = {
  unauthenticated: liveCloseCodes.unauthenticated,
  rate_limited: liveCloseCodes.overLimit,
};

const send = (socket: WebSocket, event: LiveEvent) => socket.send(JSON.stringify(event));

function tokenIn(hello: RawData): string {
  try {
    return liveHello.parse(JSON.parse((hello as Buffer).toString())).token;
  } catch {
    refuse('unauthenticated');
  }
}

/** Accepts live sockets on the HTTP server. Returns a function that closes them all. */
export function serveSockets(
  ctx: ServerContext,
  server: Server,
  hub: Hub,
  throttle: Throttle,
): () => void {
  const sockets = new WebSocketServer({ noServer: true, maxPayload: limits.socketMessageBytes });
  const silent = new WeakSet<WebSocket>();

  async function admit(socket: WebSocket, path: string, hello: RawData): Promise<void> {
    const bearer = readAccessToken(atPresent(ctx), tokenIn(hello));
    const clubId = id.safeParse(LIVE_PATH.exec(path)?.[1]).data ?? refuse('not_a_member');
    // Added before the check, so that a sign-out during it still reaches this socket.
    const watcher = { ...bearer, socket, clubId, isAuthorized: false };
    hub.add(watcher);
    if (socket.readyState !== socket.OPEN) return;
    await throttle.countPlayer(bearer.userId);
    await authorizeMember(ctx, bearer, clubId);
    watcher.isAuthorized = true;
    send(socket, { type: 'ready', now: ctx.clock.now() });
  }

  function greet(socket: WebSocket, request: IncomingMessage): void {
    const path = request.url ?? '';
    function turnAway(err: unknown): void {
      if (err instanceof Refusal) {
        socket.close(closeCodes[err.code] ?? liveCloseCodes.notAMember);
      } else {
        ctx.log.error({ err }, 'socket could not be authorised');
        socket.close(TRY_AGAIN_LATER);
      }
    }
    throttle.countNetwork(request).catch(turnAway);

    const deadline = setTimeout(() => socket.terminate(), limits.socketHelloSeconds * 1000).unref();
    // ws closes the socket itself after a bad or oversized frame.
    socket.on('error', () => undefined);
    socket.on('pong', () => silent.delete(socket));
    // ws answers every ping, and the answers pile up for a peer that does not read.
    socket.on('ping', () => dropIfBehind(socket));
    socket.once('message', (hello) => {
      clearTimeout(deadline);
      socket.once('message', () => socket.close(liveCloseCodes.overLimit));
      admit(socket, path, hello).catch(turnAway);
    });
  }

  server.on('upgrade', (request, stream, head) => {
    sockets.handleUpgrade(request, stream, head, greet);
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
    const deadline = setTimeout(() => {
      for (const socket of sockets.clients) socket.terminate();
    }, GOODBYE_MS);
    sockets.close(() => clearTimeout(deadline));
    for (const socket of sockets.clients) socket.close(GOING_AWAY);
  };
}
