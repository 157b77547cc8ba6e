import type { Slot } from '@splitstep/shared/api/types';
import { DURATIONS } from '@splitstep/shared/api/values';
import { openSlots } from '@splitstep/shared/rules/grid';
import { addMinutes } from '@splitstep/shared/utils/instant';
import { completeCheckout } from './payment';
import type { Player } from './player';

/** Often the day's first open slot, so that players compete for it. */
function chooseSlot({ grid, bookingWindow, random }: Player): Slot {
  const availability = grid.availability!;
  const minutes = random.pickItem(DURATIONS);
  // `openSlots` offers each start on the first court that has it open.
  const courts = [random.pickItem(availability.courts), ...availability.courts];
  const { courtId, start } = random.nextBoolean(20)
    ? openSlots(availability, minutes, bookingWindow)[0]!
    : random.pickItem(openSlots({ ...availability, courts }, minutes, bookingWindow));
  return { courtId, start, minutes };
}

export async function bookCourt(player: Player): Promise<void> {
  const { expected, random, friendIds } = player;
  const { booking, checkout } = await player.callApi('createBooking', {
    ...chooseSlot(player),
    type: 'court',
    guestIds: random.nextBoolean(25) ? friendIds : [],
  });
  expected.bookings.set(booking.id, { ...booking, status: 'cancelled' });
  if (await completeCheckout(player, checkout)) {
    expected.bookings.set(booking.id, { ...booking, status: 'confirmed' });
  }
}

export async function moveBooking(player: Player): Promise<void> {
  const { expected, random } = player;
  const { id, version, price } = random.pickItem(expected.listConfirmedBookings());
  const slot = chooseSlot(player);
  const { booking, checkout } = await player.callApi('rescheduleBooking', { id, version, ...slot });
  if (!checkout) {
    expected.bookings.set(id, booking);
    expected.credit += price - booking.price;
  } else if (await completeCheckout(player, checkout)) {
    expected.bookings.set(id, {
      ...booking,
      courtId: slot.courtId,
      start: slot.start,
      end: addMinutes(slot.start, slot.minutes),
      price: price + checkout.amount,
      version: version + 1,
    });
  }
}

export async function cancelBooking({ expected, random, callApi }: Player): Promise<void> {
  const { id } = random.pickItem(expected.listConfirmedBookings());
  const { booking, refund } = await callApi('cancelBooking', { id });
  expected.bookings.set(id, booking);
  expected.recordRefund(refund);
}
