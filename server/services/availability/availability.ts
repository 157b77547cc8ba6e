import type { Availability } from '@splitstep/shared/api/types';
import {
  emptyGrid,
  gridExtent,
  withClaims,
  type GridQuery,
} from '@splitstep/shared/rules/availability';
import { listClaims } from '../claims/claims';
import type { ClubContext } from '../core/context';

export async function getAvailability(ctx: ClubContext, query: GridQuery): Promise<Availability> {
  const grid = emptyGrid(ctx.club, query);
  const extent = gridExtent(grid);
  return extent ? withClaims(grid, await listClaims(ctx, extent)) : grid;
}
