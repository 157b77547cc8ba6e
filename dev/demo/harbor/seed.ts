// Seeds two months of activity in chronological order, because ledgers sort by insertion.
import assert from 'node:assert';
import { addMinutes } from '@splitstep/shared/utils/instant';
import { announce } from '../../../server/services/announcements/announcements';
import { findProgramId } from '../../../server/services/programs/reads';
import { markOrder } from '../../../server/services/shop/desk';
import { publishStandings } from '../../../server/services/standings/standings';
import type { DemoClub } from '../demoClub';
import type { DemoMember } from '../demoMember';
import { seedRandomBookings } from '../randomBookings';
import { bookWeeklyGame, seedOpenGames, seedSlotAlert, seedUpcomingBookings } from './bookings';
import { addHarborMembers, type HarborMembers } from './members';
import { SMALL_GROUP_CAPACITY, STANDINGS_CSV } from './programs';

const OFFER_AGE_MINUTES = 18;

/** The `members` beyond the program's capacity join its waitlist, in order. */
async function enrollMembers(club: DemoClub, programKey: string, members: DemoMember[]) {
  const id = await findProgramId(club.getContext(), programKey);
  for (const member of members) {
    const reply = await member.callRoute('enroll', { id });
    if (reply.checkout) await member.payCheckout(reply);
  }
}

async function placeOrder(
  club: DemoClub,
  member: DemoMember,
  sku: string,
  status: 'ready' | 'collected',
) {
  const reply = await member.callRoute('createOrder', { lines: [{ sku, qty: 1 }] });
  await member.payCheckout(reply, 'credit');
  await markOrder(club.getContext(), reply.order.pickupCode, status);
}

async function seedPackHistory(club: DemoClub, members: HarborMembers) {
  const { maya } = members;
  club.setClock(-25, '12:40');
  const [packProduct] = (await maya.callRoute('listPackProducts', {})).items;
  assert(packProduct, 'The club file has no pack');
  await maya.payCheckout(await maya.callRoute('buyPack', { packProductId: packProduct.id }));
  for (const dayOffset of [-21, -14, -7]) {
    club.setClock(dayOffset - 3, '20:15');
    await bookWeeklyGame(members, club.calendar.getInstant(dayOffset, '18:00'), 'pack');
  }
}

/** A plan, a top-up, an order, and a late cancellation with its partial refund. */
async function seedWalletHistory(club: DemoClub, { maya }: HarborMembers) {
  club.setClock(-6, '08:20');
  const [plan] = (await maya.callRoute('listPlans', {})).items;
  assert(plan, 'The club file has no plan');
  await maya.payCheckout(await maya.callRoute('subscribe', { planId: plan.id }));

  club.setClock(-5, '17:05');
  await maya.payCheckout(await maya.callRoute('createTopUp', { amount: 5000 }));

  club.setClock(-4, '13:30');
  await placeOrder(club, maya, 'OVERGRIPS-1', 'collected');
  const start = club.calendar.getInstant(-2, '14:00');
  const { id } = await maya.bookCourt({ courtKey: 'tennis-1', start, method: 'credit' });

  club.setClock(-2, '09:10');
  await maya.callRoute('cancelBooking', { id });
}

async function markInboxRead(member: DemoMember) {
  const [latest] = (await member.callRoute('listNotifications', {})).items;
  if (latest) await member.callRoute('markNotificationsRead', { upTo: latest.id });
}

async function seedEnrollments(club: DemoClub, { maya, jo, amir, others }: HarborMembers) {
  await enrollMembers(club, 'padel-basics', others.slice(12, 18));
  await enrollMembers(club, 'tennis-restart', others.slice(18, 21));
  await enrollMembers(club, 'cardio-tennis', others.slice(0, SMALL_GROUP_CAPACITY + 2));
  await enrollMembers(club, 'third-shot', [
    amir,
    ...others.slice(1, SMALL_GROUP_CAPACITY),
    maya,
    jo,
  ]);
  await publishStandings(club.getContext(), 'padel-league', STANDINGS_CSV);
}

async function seedAnnouncements(club: DemoClub) {
  await announce(club.getContext(), {
    kind: 'offer',
    title: 'Free overgrips with any racket',
    body: 'Buy a racket in the shop this month, and ask at the desk.',
  });
  await announce(club.getContext(), {
    kind: 'news',
    title: 'New lights on Padel 3 and 4',
    body: 'The outdoor courts now stay open until closing time.',
  });
}

/** Amir withdraws from the full clinic, which offers the spot to Maya. */
async function seedWaitlistOffer(club: DemoClub, { amir }: HarborMembers) {
  const id = await findProgramId(club.getContext(), 'third-shot');
  const { enrollment } = await amir.callRoute('getProgram', { id });
  assert(enrollment, 'Amir has no enrollment in third-shot');
  await amir.callRoute('withdraw', { id: enrollment.id });
}

export async function seedHarbor(club: DemoClub): Promise<void> {
  const members = await addHarborMembers(club);
  const { maya, jo, others } = members;
  await maya.addDeskCredit(4000);
  await jo.addDeskCredit(10_000);
  await enrollMembers(club, 'padel-league', [maya, jo, ...others.slice(0, 12)]);
  await seedPackHistory(club, members);
  await seedWalletHistory(club, members);
  await markInboxRead(maya);

  club.setClock(-1, '11:00');
  await seedUpcomingBookings(club, members);
  await jo.bookCourt({
    courtKey: 'pickleball-3',
    start: club.calendar.getInstant(5, '19:00'),
    guestIds: [maya.id],
    method: 'credit',
  });
  await seedOpenGames(club, members);
  await seedSlotAlert(club, members);
  await seedRandomBookings(club, others, { dayCount: 8 });
  await seedEnrollments(club, members);

  club.setClock(-1, '16:30');
  await seedAnnouncements(club);
  await placeOrder(club, maya, 'TEE-2', 'ready');

  club.clock.set(addMinutes(club.calendar.now, -OFFER_AGE_MINUTES));
  await seedWaitlistOffer(club, members);
}
