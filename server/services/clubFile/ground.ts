import { resourcesOf } from '@splitstep/shared/rules/slots';
import { overlaps } from '@splitstep/shared/utils/instant';
import { claimTime, listClaims, releaseTime } from '../claims/claims';
import type { ClubContext, ClubSetup } from '../core/context';
import { lockSubject, type Tx } from '../core/transaction';
import { distinct } from './fields';
import type { Objection } from './mistakes';
import { pathTo } from './stranded';
import { describeTakenTime, type TakenTime } from './takenTime';

/** What it would claim under the club's present lining. Ground that was closed stays closed. */
function groundOf({ kind, courts, coachId, resourceIds }: TakenTime, club: ClubSetup): string[] {
  const courtIds = kind === 'closure' ? resourceIds : courts.map(({ id }) => id);
  const present = club.courts.filter(({ id }) => courtIds.includes(id));
  return distinct(present.flatMap((court) => resourcesOf(court, coachId)));
}

/** The holders that need other resources under the `covers` of `club`. */
function findChangedHolderIds(club: ClubSetup, all: TakenTime[]): Set<string> {
  const changed = all.filter(
    (taken) => groundOf(taken, club).sort().join() !== taken.resourceIds.toSorted().join(),
  );
  return new Set(changed.map(({ holderId }) => holderId));
}

/** Paying and cancelling lock no resource, so only their subject's lock keeps these claims stable. */
export async function lockChangedHolders(tx: Tx<ClubContext>, all: TakenTime[]): Promise<void> {
  const holderIds = [...findChangedHolderIds(tx.club, all)].sort();
  for (const holderId of holderIds) await lockSubject(tx, holderId);
}

/** Frees the time of every holder whose ground has changed, and returns it to be claimed again. */
export async function liftClaims(tx: Tx<ClubContext>, all: TakenTime[]): Promise<TakenTime[]> {
  const holderIds = findChangedHolderIds(tx.club, all);
  for (const holderId of holderIds) await releaseTime(tx, holderId, 'all');
  return all.filter(({ holderId }) => holderIds.has(holderId));
}

/** Claims the lifted time on its new ground, and returns the collisions. */
export async function claimNewGround(
  tx: Tx<ClubContext>,
  lifted: TakenTime[],
  all: TakenTime[],
): Promise<Objection[]> {
  const describe = (taken?: TakenTime) =>
    taken ? describeTakenTime(taken, tx.club.timezone) : "a program's session";
  const collisions: Objection[] = [];
  for (const taken of lifted) {
    const claim = { ...taken, resourceIds: groundOf(taken, tx.club) };
    const rival = (await listClaims(tx, claim)).find(({ holderId }) => holderId !== taken.holderId);
    if (!rival) {
      await claimTime(tx, claim);
      continue;
    }
    const other = all.find((one) => one.holderId === rival.holderId && overlaps(one, taken));
    collisions.push({
      path: [...pathTo(tx.club, 'courts', taken.courts[0]?.id), 'covers'],
      cause: `on shared ground, ${describe(taken)} would collide with ${describe(other)}`,
    });
  }
  return collisions;
}
