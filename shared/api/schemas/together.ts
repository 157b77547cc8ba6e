import { z } from 'zod';
import { booking, gameInvitation, guestIds } from './bookings';
import { checkout, checkoutReply } from './checkouts';
import { amount, id, instant, listOf, member, nothing, searchQuery, sport } from './common';

/** What members see of a game before they join: no name but the owner's. */
const openGame = booking
  .pick({
    id: true,
    ownerName: true,
    sport: true,
    courtName: true,
    start: true,
    end: true,
    capacity: true,
    terms: true,
  })
  .extend({ ...gameInvitation.shape, players: z.int(), share: amount });

/** Fires when a court of the sport comes free between `start` and `end`. */
const slotAlert = z.object({ id, sport, start: instant, end: instant });

export const togetherEndpoints = {
  searchMembers: { input: searchQuery, output: listOf(member.extend({ recent: z.boolean() })) },
  addGuests: { input: z.object({ guestIds: guestIds.min(1) }), output: booking },
  removeGuest: { input: nothing, output: booking },
  replyToInvite: { input: z.object({ status: z.enum(['accepted', 'declined']) }), output: nothing },
  splitCost: { input: z.object({ ways: z.int().min(2).max(30).nullable() }), output: booking },
  takeShare: { input: nothing, output: checkoutReply },
  openGame: { input: gameInvitation, output: booking },
  closeGame: { input: nothing, output: booking },
  listOpenGames: { input: nothing, output: listOf(openGame) },
  joinOpenGame: { input: nothing, output: z.object({ checkout: checkout.optional() }) },
  listSlotAlerts: { input: nothing, output: listOf(slotAlert) },
  createSlotAlert: { input: slotAlert.omit({ id: true }), output: slotAlert },
  removeSlotAlert: { input: nothing, output: nothing },
};

export type OpenGame = z.infer<typeof openGame>;
export type SlotAlert = z.infer<typeof slotAlert>;
