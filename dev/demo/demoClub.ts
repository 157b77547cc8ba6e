import { stringify } from 'yaml';
import { applyClubFile } from '../../server/services/clubFile/apply';
import { loadClub } from '../../server/services/clubs/setup';
import { atPresent, type ServerContext } from '../../server/services/core/context';
import { createClock } from '../../test/standIns/clock';
import type { LocalProcessor } from '../../test/standIns/localProcessor';
import { createCalendar } from './calendar';

export type DemoClub = Awaited<ReturnType<typeof createDemoClub>>;

const CREATION_DAY_OFFSET = -60;

/** Applies `clubFile` on a separate clock set in the past, so that seeding can create history. */
export async function createDemoClub(
  server: ServerContext,
  processor: LocalProcessor,
  clubFile: { timezone: string },
) {
  const calendar = createCalendar(server.now, clubFile.timezone);
  const clock = createClock(calendar.getInstant(CREATION_DAY_OFFSET, '09:00'));
  const ctx = atPresent({ ...server, clock });
  const { clubId } = await applyClubFile(
    ctx,
    stringify(clubFile, { aliasDuplicateObjects: false }),
  );
  const setup = await loadClub(ctx, clubId);

  return {
    setup,
    calendar,
    clock,
    processor,
    getContext: () => atPresent({ ...ctx, club: setup }),
    setClock: (dayOffset: number, timeOfDay: string) =>
      clock.set(calendar.getInstant(dayOffset, timeOfDay)),
  };
}
