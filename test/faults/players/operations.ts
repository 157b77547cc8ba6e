import type { Report } from '../report';
import { bookCourt, cancelBooking, moveBooking } from './bookings';
import {
  enrollInProgram,
  findEnrollmentId,
  leaveWaitlist,
  withdrawFromProgram,
} from './enrollments';
import type { Player } from './player';
import { buyPack, orderProduct, topUpCredit } from './purchases';

// Keeps every day's grid from filling up.
const MAX_BOOKINGS_PER_PLAYER = 2;

// Any other refusal means that the server's state differs from what it has acknowledged.
const EXPECTED_REFUSALS = ['slot_taken', 'out_of_stock', 'hold_expired', 'too_many_holds'];

interface Operation {
  perform: (player: Player) => Promise<void>;
  weight: number;
  isPossible?: (player: Player) => boolean;
}

const countBookings = (player: Player) => player.expected.listConfirmedBookings().length;
const canBook = (player: Player) => countBookings(player) < MAX_BOOKINGS_PER_PLAYER;
const hasBooking = (player: Player) => countBookings(player) > 0;
const isEnrolled = (player: Player) => findEnrollmentId(player, 'enrolled') !== undefined;
const isQueued = (player: Player) => findEnrollmentId(player, 'queued') !== undefined;
const canEnroll = (player: Player) => !isEnrolled(player) && !isQueued(player);
const needsPack = (player: Player) => player.expected.packSessions === 0;

const OPERATIONS: Operation[] = [
  { perform: bookCourt, weight: 12, isPossible: canBook },
  { perform: moveBooking, weight: 8, isPossible: hasBooking },
  { perform: cancelBooking, weight: 6, isPossible: hasBooking },
  { perform: enrollInProgram, weight: 5, isPossible: canEnroll },
  { perform: withdrawFromProgram, weight: 5, isPossible: isEnrolled },
  { perform: leaveWaitlist, weight: 3, isPossible: isQueued },
  { perform: orderProduct, weight: 3 },
  { perform: buyPack, weight: 2, isPossible: needsPack },
  { perform: topUpCredit, weight: 1 },
];

function chooseOperation(player: Player): Operation {
  const candidates = OPERATIONS.filter(({ isPossible }) => isPossible?.(player) ?? true);
  return player.random.pickItem(
    candidates.flatMap((operation) => Array<Operation>(operation.weight).fill(operation)),
  );
}

/** Performs one complete user action, with all of its requests and retries. */
export async function performRandomOperation(player: Player, report: Report): Promise<void> {
  const { perform } = chooseOperation(player);
  report.operations.increment(perform.name);
  try {
    await perform(player);
  } catch (error) {
    const { code = '' } = error as { code?: string };
    if (EXPECTED_REFUSALS.includes(code)) report.refusals.increment(code);
    else player.errors.push(`${perform.name}: ${code || String(error)}`);
  }
}
