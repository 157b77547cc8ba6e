import { z } from 'zod';
import { checkout, expectedRefund, refundQuote } from './checkouts';
import { weeklyRange } from './clubs';
import { amount, id, instant, listOf, localDate, nothing, sport } from './common';

const enrollment = z.object({
  id,
  programId: id,
  userId: id,
  status: z.enum(['pending', 'enrolled', 'waitlisted', 'offered', 'expired', 'withdrawn']),
  /** From 1, while waitlisted. */
  position: z.int().nullable(),
  offerExpiresAt: instant.nullable(),
});

const programSession = z.object({
  start: instant,
  end: instant,
  courtNames: z.array(z.string()),
  coachName: z.string().nullable(),
});

const program = z.object({
  id,
  clubId: id,
  kind: z.enum(['program', 'clinic', 'league']),
  title: z.string(),
  sport: sport.nullable(),
  description: z.string(),
  start: localDate,
  end: localDate,
  weekly: z.array(weeklyRange),
  /** The start of its first session, to which refunds are measured, and the end of its last. */
  startsAt: instant,
  endsAt: instant,
  capacity: z.int(),
  price: amount,
  /** Closed once its last session has started, or when the club no longer offers it. */
  status: z.enum(['open', 'closed', 'cancelled']),
  spotsLeft: z.int(),
  waiting: z.int(),
  sessionCount: z.int(),
  sessionsLeft: z.int(),
  nextSessionAt: instant.nullable(),
  /** The caller's latest. */
  enrollment: enrollment.nullable(),
});

const programDetail = program.extend({ sessions: z.array(programSession) });

const standing = z.object({
  rank: z.int(),
  participantName: z.string(),
  played: z.int(),
  won: z.int(),
  lost: z.int(),
  points: z.int(),
});

const enrollmentReply = z.object({ enrollment, checkout: checkout.optional() });

export const programEndpoints = {
  listPrograms: { input: nothing, output: listOf(program) },
  getProgram: { input: nothing, output: programDetail },
  listStandings: { input: nothing, output: listOf(standing) },
  enroll: { input: nothing, output: enrollmentReply },
  acceptOffer: { input: nothing, output: enrollmentReply },
  previewWithdrawal: { input: nothing, output: refundQuote },
  /** Also declines an offer, and leaves the waitlist. */
  withdraw: { input: expectedRefund, output: z.object({ enrollment, refund: refundQuote }) },
};

export type Enrollment = z.infer<typeof enrollment>;
export type Program = z.infer<typeof program>;
export type ProgramDetail = z.infer<typeof programDetail>;
export type Standing = z.infer<typeof standing>;
