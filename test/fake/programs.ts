import { refuse } from '@splitstep/shared/api/errors';
import { isActive, offerDeadline } from '@splitstep/shared/rules/enrollment';
import {
  assertRefundAsShown,
  planRefund,
  quoteRefund,
  refundPercent,
} from '@splitstep/shared/rules/refund';
import { datedSessions } from '../../server/services/programs/schedule';
import { openCheckout, releaseCheckouts } from './checkouts';
import { issueRefunds } from './ledgers';
import { notifyPlayer } from './notifications';
import { filterRecords, findRecord, insertRecord, requireRecord } from './records';
import { emitClubChange } from './sockets';

const listWaitlist = ({ club }, programId: string) =>
  filterRecords(club.enrollments, { programId, status: 'waitlisted' });

/** The program must have at least one session. */
function getProgram(ctx, { id }) {
  const { club, userId, now } = ctx;
  const program = requireRecord(club.programs, { id });
  const enrollments = filterRecords(club.enrollments, { programId: id });
  const sessions = datedSessions(club, program).map(({ start, end, courtIds, coachId }) => ({
    start,
    end,
    courtNames: courtIds.map((courtId) => requireRecord(club.courts, { id: courtId }).name),
    coachName: findRecord(club.coaches, { id: coachId })?.name ?? null,
  }));
  const futureSessions = sessions.filter(({ start }) => start > now);
  return {
    ...program,
    sessions,
    weekly: program.sessions,
    startsAt: sessions[0].start,
    endsAt: sessions.at(-1).end,
    status: futureSessions.length > 0 ? 'open' : 'closed',
    spotsLeft: Math.max(0, program.capacity - enrollments.filter(isActive).length),
    waiting: listWaitlist(ctx, id).length,
    sessionCount: sessions.length,
    sessionsLeft: futureSessions.length,
    nextSessionAt: futureSessions[0]?.start ?? null,
    enrollment: filterRecords(enrollments, { userId }).at(-1) ?? null,
  };
}

/** Offers each free spot to the waitlist, then renumbers the remaining entries. */
function advanceWaitlist(ctx, programId: string) {
  const { title, capacity, status, sessions } = getProgram(ctx, { id: programId });
  const waitlist = listWaitlist(ctx, programId);
  const activeCount = filterRecords(ctx.club.enrollments, { programId }).filter(isActive).length;
  const freeCount = status === 'open' ? capacity - (activeCount - waitlist.length) : 0;
  const offerExpiresAt = offerDeadline(ctx.now, sessions.at(-1).start);

  for (const enrollment of waitlist.splice(0, freeCount)) {
    Object.assign(enrollment, { status: 'offered', position: null, offerExpiresAt });
    notifyPlayer(ctx, enrollment.userId, {
      kind: 'waitlistOffer',
      subjectId: programId,
      title,
      at: offerExpiresAt,
    });
  }
  waitlist.forEach((enrollment, index) => (enrollment.position = index + 1));
  emitClubChange(ctx, 'programs');
}

function updateEnrollment(ctx, enrollment, changes) {
  Object.assign(enrollment, changes);
  advanceWaitlist(ctx, enrollment.programId);
}

export function expireOffers(ctx) {
  for (const enrollment of filterRecords(ctx.club.enrollments, { status: 'offered' })) {
    if (enrollment.offerExpiresAt > ctx.now) continue;
    releaseCheckouts(ctx, { subjectId: enrollment.programId, userId: enrollment.userId });
    updateEnrollment(ctx, enrollment, { status: 'expired' });
  }
}

function openEnrollmentCheckout(ctx, enrollment) {
  const { id, title, price } = requireRecord(ctx.club.programs, { id: enrollment.programId });
  return openCheckout(ctx, {
    kind: 'enrollment',
    subjectId: id,
    label: title,
    amount: price,
    onPaid: (payment) =>
      updateEnrollment(ctx, enrollment, {
        status: 'enrolled',
        offerExpiresAt: null,
        payments: [payment],
      }),
    onReleased() {
      if (enrollment.status === 'pending') {
        updateEnrollment(ctx, enrollment, { status: 'withdrawn' });
      }
    },
  });
}

const requireEnrollment = ({ club, userId }, id: string) =>
  requireRecord(club.enrollments, { id, userId });

export function previewWithdrawal(ctx, { id }) {
  const enrollment = requireEnrollment(ctx, id);
  if (!isActive(enrollment)) refuse('enrollment_not_active');
  const { startsAt } = getProgram(ctx, { id: enrollment.programId });
  return quoteRefund(enrollment.payments, refundPercent(ctx.club.policy, startsAt, ctx.now));
}

export function withdrawEnrollment(ctx, { id, ...expectedRefund }) {
  const enrollment = requireEnrollment(ctx, id);
  const refund = previewWithdrawal(ctx, { id });
  assertRefundAsShown(refund, expectedRefund);
  releaseCheckouts(ctx, { subjectId: enrollment.programId, userId: ctx.userId });
  issueRefunds(ctx, planRefund(enrollment.payments, refund.percent), 'cancelled');
  updateEnrollment(ctx, enrollment, { status: 'withdrawn', position: null, offerExpiresAt: null });
  return { enrollment, refund };
}

export const programHandlers = {
  getProgram,
  previewWithdrawal,
  withdraw: withdrawEnrollment,
  listPrograms: (ctx) => ({ items: ctx.club.programs.map(({ id }) => getProgram(ctx, { id })) }),
  listStandings: ({ club }, { id }) => ({
    items: requireRecord(club.programs, { id }).standings ?? [],
  }),

  enroll(ctx, { id }) {
    if (!ctx.club.features.programs) refuse('feature_off');
    const program = getProgram(ctx, { id });
    if (program.status !== 'open') refuse('enrollment_closed');
    if (isActive(program.enrollment)) refuse('already_enrolled');
    const isFull = program.spotsLeft === 0;
    const enrollment = insertRecord(ctx.club.enrollments, {
      programId: id,
      userId: ctx.userId,
      status: isFull ? 'waitlisted' : 'pending',
      position: null,
      offerExpiresAt: null,
      payments: [],
    });
    advanceWaitlist(ctx, id);
    return { enrollment, checkout: isFull ? undefined : openEnrollmentCheckout(ctx, enrollment) };
  },

  acceptOffer(ctx, { id }) {
    const enrollment = requireEnrollment(ctx, id);
    if (enrollment.status !== 'offered') refuse('offer_not_open');
    releaseCheckouts(ctx, { subjectId: enrollment.programId, userId: ctx.userId });
    return { enrollment, checkout: openEnrollmentCheckout(ctx, enrollment) };
  },
};
