import { buyPack, buyPlan, placeOrder } from './catalog';
import { joinProgram } from './sampleClub';

/**
 * Gives `owner` one record of each kind at a `SAMPLE_CLUB`, through the API. `otherMember` owns an
 * open game and is on none of `owner`'s records.
 */
export async function populateClub(club) {
  const owner = await club.addMember({ name: 'Maya Chen', credit: 200_00 });
  const guest = await club.addMember({ name: 'Ben Cole' });
  const otherMember = await club.addMember({ name: 'Cleo Diaz' });

  const booking = await owner.book({ guestIds: [guest.id] }, 'credit');
  const packId = await buyPack(owner);
  const packBooking = await owner.book({ at: '2027-03-04 10:00' }, 'pack');
  await owner.call('cancelBooking', { id: packBooking.id });
  const subscriptionId = await buyPlan(owner);
  const order = await placeOrder(owner);
  const enrollment = await joinProgram(owner);
  const { checkout } = await owner.hold({ at: '2027-03-05 10:00' });
  const slotAlert = await owner.call('createSlotAlert', {
    sport: 'tennis',
    start: club.at('2027-03-06 10:00'),
    end: club.at('2027-03-06 12:00'),
  });
  await guest.book({ court: 'tennis-1', at: '2027-03-07 10:00', guestIds: [owner.id] });
  const openGame = await otherMember.book({ court: 'padel-2', at: '2027-03-08 10:00' });
  await otherMember.call('openGame', { id: openGame.id, level: 'any', note: 'Friendly doubles' });

  const getFirstId = async (routeName) => (await owner.call(routeName)).items[0].id;
  const ids = {
    booking: booking.id,
    checkout: checkout.id,
    enrollment: enrollment.id,
    openGame: openGame.id,
    order: order.id,
    pack: packId,
    packProduct: await getFirstId('listPackProducts'),
    plan: await getFirstId('listPlans'),
    product: await getFirstId('listProducts'),
    program: enrollment.programId,
    slotAlert: slotAlert.id,
    subscription: subscriptionId,
  };
  return { club, owner, guest, otherMember, ids };
}
