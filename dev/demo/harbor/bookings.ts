import assert from 'node:assert';
import type { PaymentMethod } from '@splitstep/shared/api/types';
import { addMinutes, type Instant } from '@splitstep/shared/utils/instant';
import type { DemoClub } from '../demoClub';
import type { HarborMembers } from './members';

const OPEN_GAMES = [
  {
    courtKey: 'padel-3',
    dayOffset: 1,
    timeOfDay: '12:00',
    splitWays: 4,
    level: 'intermediate',
    note: 'Lunchtime doubles, two more needed.',
  },
  {
    courtKey: 'pickleball-1',
    dayOffset: 2,
    timeOfDay: '17:30',
    splitWays: null,
    level: 'any',
    note: 'Friendly games, spare paddles.',
  },
  {
    courtKey: 'tennis-2',
    dayOffset: 3,
    timeOfDay: '19:00',
    splitWays: 4,
    level: 'advanced',
    note: 'Match practice, best of three.',
  },
] as const;

/** Maya's weekly padel game with Jo and Amir. */
export async function bookWeeklyGame(
  { maya, jo, amir }: HarborMembers,
  start: Instant,
  method: PaymentMethod,
) {
  const guestIds = [jo.id, amir.id];
  const booking = await maya.bookCourt({
    courtKey: 'padel-2',
    start,
    minutes: 90,
    guestIds,
    method,
  });
  for (const guest of [jo, amir]) {
    await guest.callRoute('replyToInvite', { id: booking.id, status: 'accepted' });
  }
  return booking;
}

/** The next weekly game, split three ways with Jo's share paid, then a lesson and a ball machine. */
export async function seedUpcomingBookings({ calendar, setup }: DemoClub, members: HarborMembers) {
  const { maya, jo } = members;
  const isTooLateToday = addMinutes(calendar.now, 30) >= calendar.getInstant(0, '18:00');
  const start = calendar.getInstant(isTooLateToday ? 1 : 0, '18:00');
  const { id } = await bookWeeklyGame(members, start, 'card');
  await maya.callRoute('splitCost', { id, ways: 3 });
  await jo.payCheckout(await jo.callRoute('takeShare', { id }));

  await maya.bookCourt({
    type: 'lesson',
    courtKey: 'tennis-1',
    start: calendar.getInstant(2, '10:00'),
    coachId: setup.coaches.find(({ key }) => key === 'ines')?.id,
  });
  await maya.bookCourt({
    type: 'ballMachine',
    courtKey: 'tennis-2',
    start: calendar.getInstant(6, '08:00'),
    method: 'membership',
  });
}

export async function seedOpenGames({ calendar }: DemoClub, { amir, others }: HarborMembers) {
  for (const [index, game] of OPEN_GAMES.entries()) {
    const owner = others[index];
    assert(owner, `others has no member at index ${index}`);
    const { id } = await owner.bookCourt({
      courtKey: game.courtKey,
      start: calendar.getInstant(game.dayOffset, game.timeOfDay),
      minutes: 90,
      guestIds: [amir.id],
    });
    await amir.callRoute('replyToInvite', { id, status: 'accepted' });
    if (game.splitWays) await owner.callRoute('splitCost', { id, ways: game.splitWays });
    await owner.callRoute('openGame', { id, level: game.level, note: game.note });
  }
}

/** Jo books every padel court for one afternoon, so cancelling any of them fires Maya's alert. */
export async function seedSlotAlert({ calendar, setup }: DemoClub, { maya, jo }: HarborMembers) {
  const start = calendar.getInstant(3, '17:30');
  const minutes = 90;
  for (const court of setup.courts.filter(({ sport }) => sport === 'padel')) {
    await jo.bookCourt({ courtKey: court.key, start, minutes });
  }
  await maya.callRoute('createSlotAlert', {
    sport: 'padel',
    start,
    end: addMinutes(start, minutes),
  });
}
