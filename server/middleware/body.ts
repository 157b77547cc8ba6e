import express, { type RequestHandler } from 'express';
import { refuse } from '@splitstep/shared/api/errors';
import { limits } from '../limits';

const nestsDeeperThan = (value: unknown, depth: number): boolean =>
  typeof value === 'object' &&
  value !== null &&
  (depth === 0 || Object.values(value).some((inner) => nestsDeeperThan(inner, depth - 1)));

export const readBody: RequestHandler[] = [
  // Whatever its content type: a body that was skipped would drop guards like `expectedRefund`.
  express.json({ limit: limits.bodyBytes, type: () => true }),
  (request, _response, next) => {
    if (nestsDeeperThan(request.body, limits.bodyDepth)) {
      refuse('invalid_input', { field: 'body', problem: 'It is nested too deeply' });
    }
    next();
  },
];
