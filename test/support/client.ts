import { isDeepStrictEqual } from 'node:util';
import { endpoints } from '@splitstep/shared/api/endpoints';
import { resolvePath } from '@splitstep/shared/api/resolvePath';
import { IDEMPOTENCY_HEADER, routes, type RouteName } from '@splitstep/shared/api/routes';
import { errorReply } from '@splitstep/shared/api/schemas/common';
import type { Reply } from '@splitstep/shared/api/types';

export interface CallOptions {
  token?: string;
  /** An Idempotency-Key. */
  key?: string;
}

/** The raw response. Fields that the path names go in the path, and the rest in query or body. */
export function send(
  baseUrl: string,
  name: RouteName,
  request: object,
  { token, key }: CallOptions = {},
) {
  const { method } = routes[name];
  const { path, fields } = resolvePath(name, request);
  const url = new URL(path, baseUrl);
  if (method === 'GET') {
    for (const [field, value] of Object.entries(fields)) {
      if (value !== undefined) url.searchParams.set(field, String(value));
    }
  }
  return fetch(url, {
    method,
    headers: {
      'content-type': 'application/json',
      ...(token && { authorization: `Bearer ${token}` }),
      ...(key && { [IDEMPOTENCY_HEADER]: key }),
    },
    body: method === 'GET' ? undefined : JSON.stringify(fields),
  });
}

/**
 * Resolves to the reply, which must match the contract and hold nothing more. A refusal rejects
 * with an error that has `status`, `code` and `details`.
 */
export async function call<N extends RouteName>(
  baseUrl: string,
  name: N,
  request: object = {},
  options?: CallOptions,
): Promise<Reply<N>> {
  const response = await send(baseUrl, name, request, options);
  const body: unknown = await response.json();
  if (!response.ok) {
    const { error } = errorReply.parse(body);
    throw Object.assign(new Error(), error, { name: `Refused ${name}`, status: response.status });
  }
  const reply = endpoints[name].output.parse(body);
  if (!isDeepStrictEqual(reply, body)) {
    throw new Error(`${name} replied with more than its contract: ${JSON.stringify(body)}`);
  }
  return reply as Reply<N>;
}

/** How each of several calls made at once ended: `ok`, or its error code. Sorted. */
export async function outcomes(calls: Promise<unknown>[]): Promise<string[]> {
  const endings = calls.map((one) =>
    one.then(
      () => 'ok',
      (error: Error & { code?: string }) => error.code ?? error.message,
    ),
  );
  return (await Promise.all(endings)).sort();
}
