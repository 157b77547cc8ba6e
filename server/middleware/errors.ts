import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { errorStatus, Refusal } from '@splitstep/shared/api/errors';
import type { ErrorReply } from '@splitstep/shared/api/types';
import { DatabaseOutage } from '../database/outage';
import { describeRefusal } from '../i18n/describeRefusal';

function toRefusal(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  if (error instanceof DatabaseOutage) return new Refusal('unavailable');
  // Express marks a body or path that it cannot read with a 4xx status.
  const status = error instanceof Error && 'status' in error ? Number(error.status) : 500;
  if (status === 413) return new Refusal('too_large');
  if (status < 500)
    return new Refusal('invalid_input', {
      field: 'the request',
      problem: 'Its path or JSON is malformed',
    });
  return new Refusal('server_error');
}

export const replyWithError =
  (log: Logger): ErrorRequestHandler =>
  (err: unknown, request, response, _next) => {
    const refusal = toRefusal(err);
    const { code, details } = refusal;
    // The route's pattern and not the path, which is the caller's own text.
    const route = (request.route as { path: string } | undefined)?.path;
    const facts = { err, method: request.method, route };
    if (code === 'server_error') log.error(facts, 'request failed');
    else if (err instanceof DatabaseOutage) log.warn(facts, 'database unavailable');
    if (details?.retryAfterSeconds) response.set('retry-after', String(details.retryAfterSeconds));
    const reply: ErrorReply = { error: { code, message: describeRefusal(refusal), details } };
    response.status(errorStatus[code]).json(reply);
  };
