import type { RouteName } from '@splitstep/shared/api/routes';
import type { Checkout, PaymentMethod } from '@splitstep/shared/api/types';
import type { Backend } from './backend';
import type { CallOptions } from './client';
import { watchClub } from './liveClient';
import type { Player } from './player';

interface ClubLookup {
  id: string;
  at: (wallTime: string) => string;
  courtId: (key: string) => string;
}

/** Any field of a booking request, with the court by key and the start in club time. */
type BookingScenario = Record<string, unknown> & { court?: string; at?: string };

/** A player acting at one club, through the API as the app does. */
export function asMember(backend: Backend, club: ClubLookup, player: Player) {
  const call = <N extends RouteName>(name: N, request?: object, options?: CallOptions) =>
    player.call(name, { clubId: club.id, ...request }, options);

  /** Charges the card and returns the receipt, of which the server knows nothing yet. */
  async function chargeCard({ id }: Checkout): Promise<string> {
    const { productId } = await call('announceCheckout', { id });
    const result = backend.processor.purchase(productId);
    if (result.status === 'declined')
      throw Object.assign(new Error(result.reason), { code: 'declined' });
    return result.receipt;
  }

  async function pay(checkout: Checkout, method: PaymentMethod = 'card') {
    const receipt =
      method === 'card' && checkout.amount > 0 ? await chargeCard(checkout) : undefined;
    return call('payCheckout', { id: checkout.id, method, receipt });
  }

  const hold = (
    { court = 'padel-1', at = '2027-03-03 10:00', ...rest }: BookingScenario = {},
    options?: CallOptions,
  ) =>
    call(
      'createBooking',
      {
        type: 'court',
        minutes: 60,
        start: club.at(at),
        courtId: rest.courtId ?? club.courtId(court),
        ...rest,
      },
      options,
    );

  /** Holds a slot and pays for it. */
  async function book(scenario?: BookingScenario, method?: PaymentMethod) {
    const { booking, checkout } = await hold(scenario);
    await pay(checkout, method);
    return call('getBooking', { id: booking.id });
  }

  /** What this club has told the player, oldest first. */
  async function notices() {
    const rows = await backend.db
      .selectFrom('notifications')
      .select('notice')
      .where('userId', '=', player.id)
      .where('clubId', '=', club.id)
      .orderBy('seq')
      .execute();
    return rows.map((row) => row.notice);
  }

  return {
    ...player,
    clubId: club.id,
    call,
    chargeCard,
    pay,
    hold,
    book,
    notices,
    credit: async () => (await call('getWallet')).credit,
    watch: (url = backend.url) => watchClub(url, club.id, player.token()),
  };
}
