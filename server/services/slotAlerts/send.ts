import type { Availability, Notice, SlotAlert } from '@splitstep/shared/api/types';
import { SLOT_MINUTES } from '@splitstep/shared/api/values';
import { dayStarts, slotPrice } from '@splitstep/shared/rules/grid';
import { bookingWindow, resourcesOf } from '@splitstep/shared/rules/slots';
import { dateAt, type LocalDate } from '@splitstep/shared/utils/clubTime';
import { addMinutes, overlaps, type TimeRange } from '@splitstep/shared/utils/instant';
import { getAvailability } from '../availability/availability';
import { selectInvitable } from '../bookings/guests';
import { loadClub } from '../clubs/setup';
import type { ClubContext, Context } from '../core/context';
import { tellPlayers } from '../core/signals';
import { SWEEP_BATCH, sweepEach } from '../core/sweep';
import { transact, type Tx } from '../core/transaction';
import { notify } from '../notifications/notify';
import { slotAlertFields } from './slotAlerts';

interface ReleasedClaim extends TimeRange {
  resourceId: string;
  holderId: string;
}

/** Skips former members, and the owner of the booking that released `claim`. */
function lockOverlappingAlerts(tx: Tx<ClubContext>, claim: ReleasedClaim) {
  const ownerId = tx.db.selectFrom('bookings').select('ownerId').where('id', '=', claim.holderId);
  return tx.db
    .selectFrom('slotAlerts')
    .select([...slotAlertFields, 'userId'])
    .where('clubId', '=', tx.club.id)
    .where('endsAt', '>', claim.start)
    .where('startsAt', '<', claim.end)
    .where('userId', 'in', selectInvitable(tx))
    .where('userId', 'not in', ownerId)
    .orderBy('id')
    .forUpdate()
    .execute();
}

/** The notice for the earliest bookable slot that matches `alert` and that `claim` had blocked. */
function matchAlert(
  { club, now }: ClubContext,
  grid: Availability,
  alert: SlotAlert,
  claim: ReleasedClaim,
): Notice | undefined {
  const { sport } = alert;
  const window = bookingWindow(club, now);
  const courts = club.courts.filter(
    (court) => court.sport === sport && resourcesOf(court).includes(claim.resourceId),
  );
  for (const start of dayStarts(grid)) {
    const end = addMinutes(start, SLOT_MINUTES);
    if (start < alert.start || end > alert.end || !overlaps({ start, end }, claim)) continue;
    const court = courts.find(
      ({ id }) => slotPrice(grid, { courtId: id, start, minutes: SLOT_MINUTES }, window) !== null,
    );
    if (court)
      return { kind: 'slotFreed', subjectId: court.id, title: court.name, at: start, sport };
  }
  return undefined;
}

/** Deleting the queue row and each matched alert makes concurrent processes notify only once. */
async function processReleasedClaim(tx: Tx<ClubContext>, seq: number): Promise<void> {
  const claim = await tx.db
    .deleteFrom('releasedClaims')
    .where('seq', '=', seq)
    .returning(['resourceId', 'holderId', 'startsAt as start', 'endsAt as end'])
    .executeTakeFirst();
  if (!claim) return;

  const gridsByDate = new Map<LocalDate, Availability>();
  const notifiedUserIds = new Set<string>();
  for (const alert of await lockOverlappingAlerts(tx, claim)) {
    const date = dateAt(alert.start, tx.club.timezone);
    const grid = gridsByDate.get(date) ?? (await getAvailability(tx, { date, type: 'court' }));
    gridsByDate.set(date, grid);
    const notice = matchAlert(tx, grid, alert, claim);
    if (!notice) continue;

    await tx.db.deleteFrom('slotAlerts').where('id', '=', alert.id).execute();
    if (!notifiedUserIds.has(alert.userId)) await notify(tx, [alert.userId], notice);
    notifiedUserIds.add(alert.userId);
  }
  tellPlayers(tx, tx.club.id, [...notifiedUserIds], 'slotAlerts');
}

/** Consumes `released_claims`, which a trigger on `claims` fills. */
export async function sendSlotAlerts(ctx: Context): Promise<void> {
  const rows = await ctx.db
    .selectFrom('releasedClaims')
    .select(['seq', 'clubId'])
    .orderBy('seq')
    .limit(SWEEP_BATCH)
    .execute();
  await sweepEach(ctx, rows, async ({ seq, clubId }) => {
    const club = await loadClub(ctx, clubId);
    await transact({ ...ctx, club }, (tx) => processReleasedClaim(tx, seq));
  });
}
