import { isDeepStrictEqual } from 'node:util';
import { sql } from 'kysely';
import { getAvailability } from '../../../server/services/availability/availability';
import { loadClub } from '../../../server/services/clubs/setup';
import type { Check } from './check';

export const checkGrids: Check = async ({ backend, players }) => {
  const club = await loadClub(backend.context(), players[0]!.clubId);
  const problems: string[] = [];
  for (const date of new Set(players.map((player) => player.date))) {
    const expected = await getAvailability({ ...backend.context(), club }, { date, type: 'court' });
    for (const { id, grid } of players.filter((player) => player.date === date)) {
      if (!grid.isLive) problems.push(`Player ${id} is disconnected`);
      else if (!isDeepStrictEqual(grid.availability, expected)) {
        problems.push(`Player ${id} has a stale grid for ${date}`);
      }
    }
  }
  return problems;
};

/** Reads the bookings, not the claims, so that it is independent of the guard that it tests. */
export const checkOverlaps: Check = async ({ backend }) => {
  const { rows } = await sql<{ firstId: string; secondId: string }>`
    with confirmed as (
      select bookings.id, covers || court_id as court_ids, tstzrange(starts_at, ends_at) as during
      from bookings join courts on courts.id = court_id where status = 'confirmed')
    select a.id as first_id, b.id as second_id
    from confirmed a join confirmed b
      on a.id < b.id and a.during && b.during and a.court_ids && b.court_ids`.execute(backend.db);
  return rows.map(({ firstId, secondId }) => `Bookings ${firstId} and ${secondId} overlap`);
};
