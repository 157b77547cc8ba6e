import assert from 'node:assert';
import { hash } from 'node:crypto';
import { Refusal } from '@splitstep/shared/api/errors';
import { SLOT_MINUTES } from '@splitstep/shared/api/values';
import { inBatches } from '@splitstep/shared/utils/batches';
import { instantAt } from '@splitstep/shared/utils/clubTime';
import type { DemoClub } from './demoClub';
import type { DemoMember } from './demoMember';

const FIRST_START_MINUTE = 7 * 60;
const LAST_START_MINUTE = 21.5 * 60;
// A member can have 3 unpaid holds, and each day in progress creates at most one.
const CONCURRENT_DAYS = 3;

/** In [0, 1), and the same for the same `seed`, so that screenshots are reproducible. */
const getRandomFraction = (seed: string) => hash('sha1', seed, 'buffer').readUInt16BE() / 2 ** 16;

/** Highest in the evening, and lower for each day further ahead. */
function getBookingProbability(dayOffset: number, minuteOfDay: number): number {
  const isEvening = minuteOfDay >= 16 * 60 && minuteOfDay < 21 * 60;
  return (isEvening ? 0.3 : 0.22) * 0.8 ** dayOffset;
}

function ignoreUnavailableSlot(error: unknown): void {
  const isUnavailable =
    error instanceof Refusal && (error.code === 'slot_taken' || error.code === 'outside_hours');
  if (!isUnavailable) throw error;
}

async function seedDay({ setup, calendar }: DemoClub, members: DemoMember[], dayOffset: number) {
  for (const court of setup.courts) {
    for (let minute = FIRST_START_MINUTE; minute <= LAST_START_MINUTE; minute += SLOT_MINUTES) {
      const seed = `${court.key} ${dayOffset} ${minute}`;
      if (getRandomFraction(seed) >= getBookingProbability(dayOffset, minute)) continue;

      const member = members[Math.floor(getRandomFraction(`${seed} member`) * members.length)];
      assert(member, 'members is empty');
      const start = instantAt(calendar.getDate(dayOffset), minute, setup.timezone);
      const minutes = getRandomFraction(`${seed} duration`) < 0.5 ? 60 : 90;
      await member.bookCourt({ courtKey: court.key, start, minutes }).catch(ignoreUnavailableSlot);
    }
  }
}

/** Books pseudo-random free slots on the next `dayCount` days, starting today. */
export async function seedRandomBookings(
  club: DemoClub,
  members: DemoMember[],
  { dayCount }: { dayCount: number },
): Promise<void> {
  const dayOffsets = Array.from({ length: dayCount }, (_value, index) => index);
  for (const batch of inBatches(dayOffsets, CONCURRENT_DAYS)) {
    await Promise.all(batch.map((dayOffset) => seedDay(club, members, dayOffset)));
  }
}
