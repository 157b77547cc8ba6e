import { routes, type RouteName } from '@splitstep/shared/api/routes';
import { getRandomValues } from 'expo-crypto';
import { isOutage } from './failure';

const newKey = () =>
  Array.from(getRandomValues(new Uint8Array(16)), (byte) =>
    byte.toString(16).padStart(2, '0'),
  ).join('');

/** The keys of writes that have had no verdict yet, by what they asked for. */
const unanswered = new Map<string, string>();

/**
 * Sends a keyed write under the same key until the server has answered it, whether it is repeated
 * by the retry toast, by the button or by a double tap.
 */
export async function withIdempotencyKey<T>(
  name: RouteName,
  request: object,
  send: (key?: string) => Promise<T>,
): Promise<T> {
  const { keyed, method, access } = routes[name];
  const action = JSON.stringify([name, request]);
  const key = keyed && (unanswered.get(action) ?? newKey());
  if (key) unanswered.set(action, key);

  try {
    const reply = await send(key);
    // The player has moved on, perhaps undoing an unanswered write: its like is now a new action.
    if (method !== 'GET' && access === 'member') unanswered.clear();
    return reply;
  } catch (error) {
    if (key && isOutage(error)) unanswered.set(action, key);
    else unanswered.delete(action);
    throw error;
  }
}
