import assert from 'node:assert';
import { parseInput } from '@splitstep/shared/api/parseInput';
import type { RouteName } from '@splitstep/shared/api/routes';
import type { Checkout, PaymentMethod, Reply, Request } from '@splitstep/shared/api/types';
import { handlers } from '../../server/routes/handlers';
import { transact } from '../../server/services/core/transaction';
import { changeCredit } from '../../server/services/payments/credit';
import type { DemoClub } from './demoClub';
import type { DemoPlayer } from './players';

export type DemoMember = Awaited<ReturnType<typeof addMember>>;

interface BookingOptions extends Partial<Request<'createBooking'>> {
  courtKey: string;
  start: string;
  method?: PaymentMethod;
}

async function upsertUser(club: DemoClub, { name, email }: DemoPlayer): Promise<string> {
  const { db, now } = club.getContext();
  const { id } = await db
    .insertInto('users')
    .values({ name, email, createdAt: now })
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ name }))
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

/** Joins `player` to `club`. The returned functions call the API's handlers without HTTP. */
export async function addMember(club: DemoClub, player: DemoPlayer) {
  const userId = await upsertUser(club, player);
  const clubId = club.setup.id;
  const getContext = () => ({ ...club.getContext(), userId });

  function callRoute<N extends RouteName>(route: N, request: Omit<Request<N>, 'clubId'>) {
    const handler = handlers[route] as (ctx: object, input: unknown) => Promise<Reply<N>>;
    const pathParameters = 'id' in request ? { clubId, id: request.id } : { clubId };
    return handler(getContext(), parseInput(route, pathParameters, request));
  }

  async function payCheckout(
    { checkout }: { checkout?: Checkout },
    method: PaymentMethod = 'card',
  ) {
    assert(checkout, 'The reply has no checkout');
    const { id } = checkout;
    if (method !== 'card') return callRoute('payCheckout', { id, method });

    const { productId } = await callRoute('announceCheckout', { id });
    const charge = club.processor.purchase(productId);
    assert(charge.status === 'approved', `The processor declined checkout ${id}`);
    return callRoute('payCheckout', { id, method, receipt: charge.receipt });
  }

  async function bookCourt({ courtKey, method, ...fields }: BookingOptions) {
    const court = club.setup.courts.find(({ key }) => key === courtKey);
    assert(court, `No court has the key "${courtKey}"`);
    const reply = await callRoute('createBooking', {
      type: 'court',
      minutes: 60,
      courtId: court.id,
      ...fields,
    });
    await payCheckout(reply, method);
    return reply.booking;
  }

  const addDeskCredit = (amount: number) =>
    transact(getContext(), (tx) => changeCredit(tx, { amount, reason: 'topup', paymentId: null }));

  await callRoute('joinClub', {});
  return { id: userId, callRoute, payCheckout, bookCourt, addDeskCredit };
}
