import { sql } from 'kysely';
import type { ServerContext } from '../../server/services/core/context';
import type { LocalProcessor } from '../../test/standIns/localProcessor';
import { seedDemo } from '../demo/seed';
import type { StateStore } from './stateStore';

async function replacePicturesUrl({ db }: ServerContext, oldUrl: string, newUrl: string) {
  await sql`update products set image_url = replace(image_url, ${oldUrl}, ${newUrl})`.execute(db);
  await sql`update coaches set photo_url = replace(photo_url, ${oldUrl}, ${newUrl})`.execute(db);
}

/** Seeds the demo on the first run. Later runs only update `picturesUrl`, which --lan changes. */
export async function prepareDemo(
  ctx: ServerContext,
  processor: LocalProcessor,
  stateStore: StateStore,
  picturesUrl: string,
): Promise<void> {
  const state = stateStore.openMap<string>('demo');
  const previousPicturesUrl = state.get('picturesUrl');
  state.set('picturesUrl', picturesUrl);

  if (previousPicturesUrl === undefined) {
    console.log('Loading the demo…');
    await seedDemo(ctx, processor, picturesUrl);
    state.set('seededAt', ctx.now);
    return;
  }
  if (!state.has('seededAt')) {
    console.warn('The demo is incomplete: drop the database to load it again.');
  }
  await replacePicturesUrl(ctx, previousPicturesUrl, picturesUrl);
}
