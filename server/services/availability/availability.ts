import { LRUCache } from 'lru-cache';
import type { Availability } from '@splitstep/shared/api/types';
import { emptyGrid, getGridRange, type GridQuery } from '@splitstep/shared/rules/availability';
import { markRanges } from '@splitstep/shared/rules/grid';
import { listClaimedRanges } from '../claims/claims';
import type { ClubContext, ClubSetup } from '../core/context';

// Hours and rates are fixed within a club's revision. Claims are never cached.
const emptyGrids = new LRUCache<string, Availability>({ max: 1000 });

function getEmptyGrid(club: ClubSetup, query: GridQuery): Availability {
  const key = [club.revision, query.date, query.sport, query.type, query.coachId].join();
  const grid = emptyGrids.get(key) ?? emptyGrid(club, query);
  emptyGrids.set(key, grid);
  return grid;
}

export async function getAvailability(ctx: ClubContext, query: GridQuery): Promise<Availability> {
  const grid = getEmptyGrid(ctx.club, query);
  const range = getGridRange(grid);
  if (!range) return grid;
  return markRanges(grid, await listClaimedRanges(ctx, { clubId: ctx.club.id, ...range }));
}
