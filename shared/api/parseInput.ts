import type { z } from 'zod';
import { endpoints } from './endpoints';
import { refuse } from './errors';
import type { RouteName } from './routes';
import { id } from './schemas/common';
import type { Input } from './types';

/** Checks a request's path parameters and its query or body against the contract. */
export function parseInput<N extends RouteName>(
  name: N,
  parameters: Record<string, unknown>,
  fields: unknown,
): Input<N> {
  const schema: z.ZodObject = endpoints[name].input;
  const parsed = schema.safeParse(fields);
  if (!parsed.success) {
    const [issue] = parsed.error.issues;
    refuse('invalid_input', {
      field: issue?.path.join('.') || 'body',
      problem: issue?.message ?? '',
    });
  }
  for (const [key, value] of Object.entries(parameters)) {
    parsed.data[key] = id.safeParse(value).data ?? refuse('not_found');
  }
  return parsed.data as Input<N>;
}
