import { addDays, dateAt } from '@splitstep/shared/utils/clubTime';
import { createClub } from '../support/club';
import { EVERY_DAY } from '../support/clubFile';
import { CLINIC } from '../support/programs';
import type { Environment } from './environment/environment';
import { createSimulatedPlayer, type Player } from './players/player';
import { Random } from './random';

const PLAYER_COUNT = 200;
const DAY_COUNT = 5;
const INITIAL_CREDIT = 20_000;

export const VARIANTS = [
  { sku: 'PLENTIFUL', label: 'Medium', stock: 10_000 },
  { sku: 'SCARCE', label: 'Large', stock: 25 },
];

// Uneven prices exercise rounding, and differing ones make a move cost or return money.
const courts = Array.from({ length: 12 }, (_, index) => ({
  key: `padel-${index}`,
  name: `Padel ${index}`,
  sport: 'padel',
  capacity: 4,
  ratePerHour: 20.25 + index,
  peak: [{ days: EVERY_DAY, from: '17:00', to: '20:30', ratePerHour: 35.75 + index }],
  covers: index === 0 ? ['padel-1', 'padel-2'] : [],
}));

const CLUB = {
  // The first two days are inside the cancellation window, so their refunds are partial.
  policy: { cancelHours: 62 },
  courts,
  packs: [
    { key: 'pack', name: 'Pack', sessions: 3, appliesTo: 'court', price: 70.01, validDays: 30 },
  ],
  programs: [{ ...CLINIC, capacity: 40, price: 33.33 }],
  products: [{ key: 'tee', name: 'Tee', category: 'Apparel', price: 12.99, variants: VARIANTS }],
};

/** Creates the club and its players, each of whom watches and books one of the next days. */
export async function createPlayers(environment: Environment, seed: number): Promise<Player[]> {
  const club = await createClub(environment.backend, CLUB);
  const { now, club: setup } = club.context();
  const players: Player[] = [];
  // Sequential, to keep the setup server's connection pool small.
  for (let index = 0; index < PLAYER_COUNT; index += 1) {
    const member = await club.addMember({ name: `Player ${index}`, credit: INITIAL_CREDIT });
    await member.call('updateNotificationPref', {
      clubId: undefined,
      deviceToken: member.id,
      devicePlatform: 'ios',
    });
    players.push(
      createSimulatedPlayer(environment, {
        member,
        club: setup,
        credit: INITIAL_CREDIT,
        date: addDays(dateAt(now, setup.timezone), 1 + (index % DAY_COUNT)),
        friendIds: players.slice(-2).map((friend) => friend.id),
        random: new Random(`${seed}:player:${index}`),
      }),
    );
  }
  return players;
}
