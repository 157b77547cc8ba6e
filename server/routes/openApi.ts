import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
  type RouteConfig,
} from '@asteasolutions/zod-to-openapi';
import { z } from 'zod';
import { endpoints } from '@splitstep/shared/api/endpoints';
import { errorStatus } from '@splitstep/shared/api/errors';
import {
  IDEMPOTENCY_HEADER,
  livePath,
  routeNames,
  routes,
  SERVER_TIME_HEADER,
  type Route,
  type RouteName,
} from '@splitstep/shared/api/routes';
import { errorReply, id } from '@splitstep/shared/api/schemas/common';
import { liveEvent, liveHello } from '@splitstep/shared/api/schemas/live';
import { summaries } from '@splitstep/shared/api/summaries';
import type { Reply } from '@splitstep/shared/api/types';
import { LIVE_BEAT_SECONDS, liveCloseCodes } from '@splitstep/shared/api/values';

const namedSchemas = {
  Error: errorReply,
  LiveHello: liveHello,
  LiveEvent: liveEvent,
  User: endpoints.getMe.output,
  Club: endpoints.joinClub.output.shape.club,
  Booking: endpoints.createBooking.output.shape.booking,
  Checkout: endpoints.payCheckout.output.shape.checkout,
  Payment: endpoints.payCheckout.output.shape.payment,
  RefundQuote: endpoints.previewCancel.output,
  Order: endpoints.createOrder.output.shape.order,
  Enrollment: endpoints.enroll.output.shape.enrollment,
};

const overview = `Money is in minor units of the club's currency, and instants are ISO 8601. A list \
with a \`nextCursor\` goes on when that is sent as \`cursor\`. Every reply carries the server's time \
in \`${SERVER_TIME_HEADER}\`.

An error's \`code\` decides its status:

| Code | Status |
|---|---|
${Object.entries(errorStatus)
  .map(([code, status]) => `| \`${code}\` | ${status} |`)
  .join('\n')}`;

const retryHeaders = z.object({
  [IDEMPOTENCY_HEADER]: z
    .string()
    .optional()
    .describe('Up to 200 ASCII characters. A repeat with the same key does nothing twice.'),
});

const json = (schema: z.ZodType) => ({ 'application/json': { schema } });

function describePath(template: string) {
  const names = template.match(/(?<=:)\w+/g) ?? [];
  return {
    path: template.replace(/:(\w+)/g, '{$1}'),
    params: z.object(Object.fromEntries(names.map((name) => [name, id]))),
  };
}

function describeRoute(name: RouteName): RouteConfig {
  const route: Route = routes[name];
  const { input, output } = endpoints[name];
  const { path, params } = describePath(route.path);
  const hasFields = Object.keys(input.shape).length > 0;
  const body = { required: !input.safeParse({}).success, content: json(input) };
  return {
    operationId: name,
    summary: summaries[name],
    method: route.method.toLowerCase() as Lowercase<Route['method']>,
    path,
    tags: [route.access],
    security: route.access === 'public' ? [] : [{ bearer: [] }],
    request: {
      params,
      ...(route.keyed && { headers: retryHeaders }),
      ...(hasFields && (route.method === 'GET' ? { query: input } : { body })),
    },
    responses: {
      [route.status ?? 200]: { description: 'Success', content: json(output) },
      default: { description: 'An error', content: json(errorReply) },
    },
  };
}

function describeLiveChannel(): RouteConfig {
  const { path, params } = describePath(livePath(':clubId'));
  const { unauthenticated, notAMember, overLimit } = liveCloseCodes;
  return {
    operationId: 'watchClub',
    summary: "Open the club's WebSocket of live events",
    description: `Send one \`LiveHello\` with the access token, and nothing more. Events flow from \
\`ready\` on, so refetch then. A \`beat\` comes every ${LIVE_BEAT_SECONDS} seconds. The server closes \
with ${unauthenticated} for a bad token, ${notAMember} for a player outside the club and ${overLimit} \
over a limit. After any other close, reconnect.`,
    method: 'get',
    path,
    tags: ['member'],
    request: { params },
    responses: { 101: { description: 'Each message is one event', content: json(liveEvent) } },
  };
}

function describeApi(): Reply<'getOpenApi'> {
  for (const [name, schema] of Object.entries(namedSchemas)) {
    z.globalRegistry.add(schema, { id: name });
  }
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'bearer', { type: 'http', scheme: 'bearer' });
  for (const name of routeNames) registry.registerPath(describeRoute(name));
  registry.registerPath(describeLiveChannel());

  const generated = new OpenApiGeneratorV31([
    ...Object.values(namedSchemas),
    ...registry.definitions,
  ]).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Splitstep API', version: '1', description: overview },
    tags: [
      { name: 'public', description: 'For anyone' },
      { name: 'user', description: 'For a signed-in player' },
      { name: 'member', description: 'For a signed-in member of the club in the path' },
    ],
  });
  return { ...generated };
}

let reference: Reply<'getOpenApi'> | undefined;

export const getOpenApi = () => (reference ??= describeApi());
