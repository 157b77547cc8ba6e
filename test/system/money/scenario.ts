import { addDays, dateAt } from '@splitstep/shared/utils/clubTime';
import { CLUB_TEE, COURT_PACK, COURT_PLAN } from '../../support/catalog';
import { EVERY_DAY } from '../../support/clubFile';
import { createPlayer } from '../../support/player';
import { createClinic } from '../../support/programs';

export const MEMBER_COUNT = 4;
export const INITIAL_STOCK = 6;

const TIMEZONE = 'America/New_York';

// Prices do not divide evenly, so that shares and partial refunds are rounded.
const COURTS = [
  { key: 'padel-1', name: 'Padel 1', sport: 'padel', capacity: 4, ratePerHour: 40.01 },
  { key: 'padel-2', name: 'Padel 2', sport: 'padel', capacity: 4, ratePerHour: 25.55 },
];

/** A concurrent clock jump expires a request's token. Like the app, retry with a new one. */
async function createRetryingPlayer(backend) {
  const player = await createPlayer(backend);
  async function callWithRetry(...args) {
    const sentAt = backend.clock.now();
    try {
      return await player.call(...args);
    } catch (error) {
      if (error.status !== 401 || backend.clock.now() === sentAt) throw error;
      return callWithRetry(...args);
    }
  }
  return { ...player, call: callWithRetry };
}

/** A small club that sells everything, so that random operations often contend. */
export async function createScenario(backend) {
  const getDate = (daysAhead) => addDays(dateAt(backend.clock.now(), TIMEZONE), daysAhead);
  const { club, clinic } = await createClinic(
    backend,
    {
      capacity: 2,
      price: 33.33,
      start: getDate(70),
      end: getDate(71),
      sessions: [{ days: EVERY_DAY, from: '18:00', to: '19:00', courts: ['padel-1'] }],
    },
    {
      timezone: TIMEZONE,
      courts: COURTS,
      packs: [{ ...COURT_PACK, sessions: 3, price: 100 }],
      plans: [COURT_PLAN],
      products: [{ ...CLUB_TEE, variants: [{ sku: 'TEE-M', label: 'M', stock: INITIAL_STOCK }] }],
      policy: { cancelHours: 48, rescheduleHours: 1 },
    },
  );
  const members = await Promise.all(
    Array.from({ length: MEMBER_COUNT }, async () =>
      club.admit(await createRetryingPlayer(backend), { credit: 15_000 }),
    ),
  );
  return { backend, club, clinic, members, getDate, undeliveredReceipts: [] };
}
