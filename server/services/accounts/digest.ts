import { createHmac } from 'node:crypto';
import type { ServerContext } from '../core/context';

/** Keyed, so that a copy of the database is not enough to try guesses against it. */
export const digest = ({ secret }: ServerContext, ...parts: string[]): string =>
  createHmac('sha256', secret).update(JSON.stringify(parts)).digest('base64url');
