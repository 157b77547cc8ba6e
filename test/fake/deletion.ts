import { isActive } from '@splitstep/shared/rules/enrollment';
import { endSessions } from './accounts';
import { cancelBooking, listUpcomingBookings, previewCancel } from './bookings';
import { releaseCheckouts } from './checkouts';
import { listJoinedClubs, summarizeClub } from './clubs';
import { previewWithdrawal, withdrawEnrollment } from './programs';
import { filterRecords, requireRecord } from './records';
import { getWallet } from './wallet';

const listCancellableBookings = (ctx) =>
  listUpcomingBookings(ctx, { ownerId: ctx.userId }).filter(({ start }) => start >= ctx.now);

const listActiveEnrollments = ({ club, userId }) =>
  filterRecords(club.enrollments, { userId }).filter(isActive);

function getDeletionEffect(ctx) {
  const { credit, packs, subscriptions } = getWallet(ctx);
  return {
    club: summarizeClub(ctx.club),
    bookings: listCancellableBookings(ctx).map(({ id, courtName, start }) => ({
      id,
      title: courtName,
      start,
      refund: previewCancel(ctx, { id }),
    })),
    shares: [],
    programs: listActiveEnrollments(ctx).map(({ id, programId }) => ({
      ...requireRecord(ctx.club.programs, { id: programId }),
      refund: previewWithdrawal(ctx, { id }),
    })),
    plans: filterRecords(subscriptions, { autoRenew: true }),
    packs: packs.filter(({ remaining }) => remaining > 0),
    credit,
  };
}

const hasEffect = ({ bookings, programs, plans, packs, credit }) =>
  credit > 0 || [bookings, programs, plans, packs].some((items) => items.length > 0);

function cancelCommitments(ctx) {
  releaseCheckouts(ctx, { userId: ctx.userId });
  for (const { id } of listCancellableBookings(ctx)) cancelBooking(ctx, { id });
  for (const { id } of listActiveEnrollments(ctx)) withdrawEnrollment(ctx, { id });
  for (const subscription of getWallet(ctx).subscriptions) subscription.autoRenew = false;
}

export const deletionHandlers = {
  previewDeletion: (ctx) => ({
    items: listJoinedClubs(ctx)
      .map((club) => getDeletionEffect({ ...ctx, club }))
      .filter(hasEffect),
  }),

  requestDeletion(ctx) {
    ctx.user.deletionRequestedAt ??= ctx.now;
    endSessions(ctx, { userId: ctx.userId });
    for (const club of listJoinedClubs(ctx)) cancelCommitments({ ...ctx, club });
    return {};
  },

  withdrawDeletion: ({ user }) => Object.assign(user, { deletionRequestedAt: null }),
};
