import compression from 'compression';
import cors from 'cors';
import express, { type Express, type Request } from 'express';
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
import { replyWithError } from '../middleware/errors';
import { identify, readRetryKey } from '../middleware/identify';
import type { RequestContext, ServerContext } from '../services/core/context';
import { findStoredReply } from '../services/core/idempotency';
import { handlers } from './handlers';

const MAX_BODY = '16kb';

async function answer(ctx: RequestContext, name: RouteName, request: Request): Promise<unknown> {
  const route: Route = routes[name];
  // The table's type has already matched each handler to its route's access and input.
  const handle = handlers[name] as (ctx: RequestContext, input: unknown) => unknown;
  const readInput = () =>
    parseInput(name, request.params, route.method === 'GET' ? request.query : (request.body ?? {}));
  if (route.access === 'public') return handle(ctx, readInput());

  const caller = await identify(ctx, request, route.access);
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
export function createApi(server: ServerContext): Express {
  const api = express().set('etag', false);
  api.use(
    helmet(),
    // Any origin may call: a bearer token, unlike a cookie, is never sent on a page's behalf.
    cors({ exposedHeaders: SERVER_TIME_HEADER, maxAge: 7200 }),
    compression(),
    (_request, response, next) => {
      response
        .setHeader(SERVER_TIME_HEADER, server.clock.now())
        .setHeader('cache-control', 'no-store');
      next();
    },
    // Whatever its content type: a body that was skipped would drop guards like `expectedRefund`.
    express.json({ limit: MAX_BODY, type: () => true }),
  );
  for (const name of routeNames) {
    const { method, path } = routes[name];
    api[method.toLowerCase() as Lowercase<typeof method>](path, async (request, response) => {
      const ctx = { ...server, now: server.clock.now(), ip: () => request.ip ?? '' };
      const route: Route = routes[name];
      response.status(route.status ?? 200).json(await answer(ctx, name, request));
    });
  }
  return api.use(() => refuse('not_found')).use(replyWithError(server.log));
}
