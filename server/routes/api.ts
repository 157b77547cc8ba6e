import compression from 'compression';
import cors from 'cors';
import express, { type Express, type Request, type RequestHandler } from 'express';
import helmet from 'helmet';
import { refuse } from '@splitstep/shared/api/errors';
import { parseInput } from '@splitstep/shared/api/parseInput';
import {
  routeNames,
  routes,
  SERVER_TIME_HEADER,
  type Route,
  type RouteName,
} from '@splitstep/shared/api/routes';
import { readBody } from '../middleware/body';
import { replyWithError } from '../middleware/errors';
import { identify, readRetryKey } from '../middleware/identify';
import type { Throttle } from '../middleware/throttle';
import type { RequestContext, ServerContext } from '../services/core/context';
import { findStoredReply } from '../services/core/idempotency';
import { handlers } from './handlers';

// A smaller reply fits TCP's initial congestion window, so compressing it saves no round trip.
const COMPRESSION_THRESHOLD_BYTES = 13_000;

async function answer(
  ctx: RequestContext,
  throttle: Throttle,
  name: RouteName,
  request: Request,
): Promise<unknown> {
  const route: Route = routes[name];
  // The table's type has already matched each handler to its route's access and input.
  const handle = handlers[name] as (ctx: RequestContext, input: unknown) => unknown;
  const readInput = () =>
    parseInput(name, request.params, route.method === 'GET' ? request.query : (request.body ?? {}));
  if (route.access === 'public') {
    await throttle.countNetwork(request);
    return handle(ctx, readInput());
  }

  const caller = await identify(ctx, throttle, request, route.access);
  const input = readInput();
  if (route.keyed) caller.retry = readRetryKey(request, name, input);
  try {
    return await handle(caller, input);
  } catch (error) {
    const firstReply = await findStoredReply(caller);
    if (firstReply === undefined) throw error;
    return firstReply;
  }
}

/** Serves every route of the contract. */
export function createApi(server: ServerContext, throttle: Throttle): Express {
  const api = express().set('etag', false);
  api.use(
    helmet(),
    // Any origin may call: a bearer token, unlike a cookie, is never sent on a page's behalf.
    cors({ exposedHeaders: SERVER_TIME_HEADER, maxAge: 7200 }),
    compression({ threshold: COMPRESSION_THRESHOLD_BYTES, level: 1 }),
    (_request, response, next) => {
      response
        .setHeader(SERVER_TIME_HEADER, server.clock.now())
        .setHeader('cache-control', 'no-store');
      next();
    },
  );
  for (const name of routeNames) {
    const { method, path, status }: Route = routes[name];
    const serve: RequestHandler = async (request, response) => {
      const network = () => throttle.networkOf(request);
      const ctx = { ...server, now: server.clock.now(), network };
      response.status(status ?? 200).json(await answer(ctx, throttle, name, request));
    };
    const steps = method === 'GET' ? [serve] : [...readBody, serve];
    api[method.toLowerCase() as Lowercase<typeof method>](path, steps);
  }
  return api.use(() => refuse('not_found')).use(replyWithError(server.log));
}
