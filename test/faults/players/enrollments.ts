import type { Reply } from '@splitstep/shared/api/types';
import { completeCheckout } from './payment';
import type { Player } from './player';

async function fetchProgram({ callApi }: Player) {
  const { items } = await callApi('listPrograms');
  return items[0]!;
}

async function completeEnrollment(player: Player, { enrollment, checkout }: Reply<'enroll'>) {
  const { enrollmentStatuses } = player.expected;
  enrollmentStatuses.set(enrollment.id, enrollment.status === 'pending' ? 'withdrawn' : 'queued');
  if (checkout && (await completeCheckout(player, checkout))) {
    enrollmentStatuses.set(enrollment.id, 'enrolled');
  }
}

export function findEnrollmentId({ expected }: Player, status: 'enrolled' | 'queued') {
  const { enrollmentStatuses } = expected;
  return [...enrollmentStatuses.keys()].find((id) => enrollmentStatuses.get(id) === status);
}

/** Pays for a spot, or joins the waitlist if the program is full. */
export async function enrollInProgram(player: Player): Promise<void> {
  const { id } = await fetchProgram(player);
  await completeEnrollment(player, await player.callApi('enroll', { id }));
}

export async function withdrawFromProgram(player: Player): Promise<void> {
  const id = findEnrollmentId(player, 'enrolled') ?? findEnrollmentId(player, 'queued');
  const { enrollment, refund } = await player.callApi('withdraw', { id });
  player.expected.enrollmentStatuses.set(enrollment.id, 'withdrawn');
  player.expected.recordRefund(refund);
}

/** Accepts the player's offer if there is one, and otherwise withdraws. */
export async function leaveWaitlist(player: Player): Promise<void> {
  const { enrollment } = await fetchProgram(player);
  if (enrollment?.status !== 'offered') return withdrawFromProgram(player);
  await completeEnrollment(player, await player.callApi('acceptOffer', { id: enrollment.id }));
}
