import { Refusal, type ErrorCode } from '@splitstep/shared/api/errors';
import type { Slot } from '@splitstep/shared/api/types';
import { judgeSlot, type PlayKind } from '@splitstep/shared/rules/slots';
import { minutesBetween } from '@splitstep/shared/utils/instant';
import { describeTime } from '../../i18n/describeTime';
import type { ClubSetup } from '../core/context';
import type { FilePath, Objection } from './mistakes';
import { describeTakenTime, type TakenTime } from './takenTime';

/** A feature switched off and a shorter advance limit leave what is booked alone. */
function refusalOf(club: ClubSetup, slot: Slot & PlayKind): ErrorCode | undefined {
  const features = { ...club.features, lessons: true, ballMachine: true };
  try {
    judgeSlot({ ...club, features }, slot, slot.start);
  } catch (error) {
    if (error instanceof Refusal) return error.code;
    throw error;
  }
}

/** Where a current court or coach is in the file. */
export const pathTo = (club: ClubSetup, list: 'courts' | 'coaches', id?: string | null) => [
  list,
  club[list].filter(({ retired }) => !retired).findIndex((one) => one.id === id),
];

function findCause(
  taken: TakenTime,
  before: ClubSetup,
  after: ClubSetup,
): [change: string, path?: FilePath] | undefined {
  const { type, coachId, start, end, players } = taken;
  const [booked] = taken.courts;
  const court = after.courts.find(({ id }) => id === booked?.id);
  if (!type || !court) return undefined;
  const coach = after.coaches.find(({ id }) => id === coachId);
  const atCourt = (field: string) => [...pathTo(after, 'courts', court.id), field];

  if (court.retired) return [`Removing court ${court.key}`];
  if (coach?.retired) return [`Removing coach ${coach.key}`];
  if (court.sport !== booked?.sport) return ['this sport', atCourt('sport')];
  if (court.capacity < players) return [`a capacity below ${players}`, atCourt('capacity')];
  if (describeTime(taken, before.timezone) !== describeTime(taken, after.timezone))
    return ['this zone', ['timezone']];

  const slot = { type, coachId, courtId: court.id, start, minutes: minutesBetween(start, end) };
  const refusal = refusalOf(after, slot);
  if (refusal === 'no_ball_machine')
    return ['removing the ball machine', atCourt('hasBallMachine')];
  if (refusal === 'outside_hours') return ['these hours', ['hours']];
  if (refusal === 'coach_unavailable')
    return ["this coach's sports and hours", pathTo(after, 'coaches', coachId)];
  return undefined;
}

/** The bookings that could no longer be played as they were sold. */
export const findStranded = (
  takenTime: TakenTime[],
  before: ClubSetup,
  after: ClubSetup,
): Objection[] =>
  takenTime.flatMap((taken) => {
    const [change, path] = findCause(taken, before, after) ?? [];
    if (!change) return [];
    return { path, cause: `${change} would strand ${describeTakenTime(taken, before.timezone)}` };
  });
