import { join } from 'node:path';
import type { ServerContext } from '../../server/services/core/context';
import type { LocalProcessor } from '../../test/standIns/localProcessor';
import { createDemoClub } from './demoClub';
import { buildHarborFile } from './harbor/clubFile';
import { seedHarbor } from './harbor/seed';
import { NORTHSIDE_FILE } from './northside';
import { seedSol, SOL_FILE } from './sol';

/** The caller of `seedDemo` serves this directory at `picturesUrl`. */
export const PICTURES_DIRECTORY = join(import.meta.dirname, 'pictures');

/** Applies three club files and fills the clubs through the real services, dated from `ctx.now`. */
export async function seedDemo(
  ctx: ServerContext,
  processor: LocalProcessor,
  picturesUrl: string,
): Promise<void> {
  await seedHarbor(await createDemoClub(ctx, processor, buildHarborFile(ctx.now, picturesUrl)));
  await seedSol(await createDemoClub(ctx, processor, SOL_FILE));
  await createDemoClub(ctx, processor, NORTHSIDE_FILE);
}
