import type { DurationLikeObject } from 'luxon';
import { endpoints } from '@splitstep/shared/api/endpoints';
import { parseInput } from '@splitstep/shared/api/parseInput';
import { routes, type RouteName } from '@splitstep/shared/api/routes';
import { liveCloseCodes } from '@splitstep/shared/api/values';
import type { Instant } from '@splitstep/shared/utils/instant';
import { createClock } from '../standIns/clock';
import { createLocalProcessor } from '../standIns/localProcessor';
import { accountHandlers, authorizeCaller } from './accounts';
import { availabilityHandlers } from './availability';
import { bookingHandlers, completeEndedBookings } from './bookings';
import { checkoutHandlers, releaseExpiredCheckouts } from './checkouts';
import { clubHandlers } from './clubs';
import { deletionHandlers } from './deletion';
import { notificationHandlers } from './notifications';
import { expireOffers, programHandlers } from './programs';
import { filterRecords, findRecord } from './records';
import { shopHandlers } from './shop';
import { walletHandlers } from './wallet';

/** Monday 1 March, 09:00 in New York, as in `startBackend`. */
const START_TIME = '2027-03-01T14:00:00.000Z';

const handlers = {
  getHealth: () => ({ status: 'ok' }),
  ...accountHandlers,
  ...availabilityHandlers,
  ...bookingHandlers,
  ...checkoutHandlers,
  ...clubHandlers,
  ...deletionHandlers,
  ...notificationHandlers,
  ...programHandlers,
  ...shopHandlers,
  ...walletHandlers,
};

interface ApiCall {
  name: RouteName;
  /** The path parameters and the query or body, merged. */
  request: Record<string, unknown>;
  token?: string;
  /** The `Idempotency-Key` header. */
  key?: string;
}

function parseRequest({ name, request }: ApiCall) {
  const parameterNames = routes[name].path.match(/(?<=:)\w+/g) ?? [];
  const parameters = Object.fromEntries(parameterNames.map((key) => [key, request[key]]));
  return parseInput(name, parameters, request);
}

export type FakeBackend = ReturnType<typeof createFakeBackend>;

/**
 * An in-memory implementation of every read that the app makes and of the main writes. It does not
 * model cost splitting, renewals, reminders, per-player limits or court time claimed by programs.
 */
export function createFakeBackend() {
  const clock = createClock(START_TIME);
  const processor = createLocalProcessor();
  const store = {
    accessTokens: [],
    clubs: [],
    notifications: [],
    sessions: [],
    signInCodes: [],
    sockets: [],
    storedReplies: [],
    users: [],
  };
  const getContext = () => ({ store, now: clock.now(), gateway: processor.gateway });

  /** Resolves to the reply body, or rejects with a `Refusal`. */
  async function handleCall(call: ApiCall) {
    const { name, token, key } = call;
    if (!(name in handlers)) throw new Error(`The fake backend does not implement ${name}`);
    const { access } = routes[name];
    const clubId = access === 'member' ? call.request.clubId : undefined;
    const ctx = access === 'public' ? getContext() : authorizeCaller(getContext(), token, clubId);

    const stored = key && findRecord(store.storedReplies, { userId: ctx.userId, key });
    if (stored) return stored.reply;
    // Parsing copies the records and strips the fields that are not in the contract.
    const reply = endpoints[name].output.parse(await handlers[name](ctx, parseRequest(call)));
    if (key) store.storedReplies.push({ userId: ctx.userId, key, reply });
    return reply;
  }

  function connectSocket({ clubId, token, onEvent, onClose }) {
    try {
      const { userId, session } = authorizeCaller(getContext(), token, clubId);
      store.sockets.push({ clubId, userId, sessionId: session.id, onEvent, onClose });
    } catch ({ code }) {
      onClose(
        code === 'unauthenticated' ? liveCloseCodes.unauthenticated : liveCloseCodes.notAMember,
      );
      return;
    }
    onEvent({ type: 'ready', now: clock.now() });
  }

  /** Moves the clock by a duration or to an instant, then applies the deadlines that have passed. */
  function moveClock(time: DurationLikeObject | Instant) {
    if (typeof time === 'string') clock.set(time);
    else clock.advance(time);
    for (const club of store.clubs) {
      const ctx = { ...getContext(), club };
      releaseExpiredCheckouts(ctx);
      expireOffers(ctx);
      completeEndedBookings(ctx);
    }
  }

  const getSignInCode = (email: string) => filterRecords(store.signInCodes, { email }).at(-1)?.code;

  return { clock, processor, getContext, handleCall, connectSocket, moveClock, getSignInCode };
}
