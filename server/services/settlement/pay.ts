import { refuse } from '@splitstep/shared/api/errors';
import type { Input, Payment, Reply } from '@splitstep/shared/api/types';
import type { PaymentGateway } from '../../ports/paymentGateway';
import { loadClub } from '../clubs/setup';
import type { Context, PlayerContext, UserContext } from '../core/context';
import { describeCheckout, selectCheckouts } from '../payments/checkouts';
import { settleCharge, settleFromWallet, type Settlement } from './settle';
import { findOwnCheckout } from './withCheckout';

async function askProcessor<Answer>(
  ctx: Context,
  ask: (gateway: PaymentGateway) => Promise<Answer>,
): Promise<Answer> {
  if (!ctx.gateway) refuse('card_not_accepted');
  try {
    return await ask(ctx.gateway);
  } catch (err) {
    ctx.log.error({ err }, 'card processor failed');
    refuse('unavailable');
  }
}

/** Only a player who chooses card calls this, so a slow processor holds up nobody else. */
export async function announceCheckout(
  ctx: PlayerContext,
  { id }: Input<'announceCheckout'>,
): Promise<Reply<'announceCheckout'>> {
  const { clubId, amount, currency, status, expiresAt } = await findOwnCheckout(ctx, id);
  if (status === 'paid') refuse('already_paid');
  if (status !== 'open' || expiresAt <= ctx.now) refuse('hold_expired');
  if (amount === 0) refuse('method_not_allowed');
  await askProcessor(ctx, (gateway) =>
    gateway.announce({ productId: id, clubId, amount, currency }),
  );
  return { productId: id };
}

async function payByCard(ctx: PlayerContext, input: Input<'payCheckout'>): Promise<Settlement> {
  const { id, receipt = '' } = input;
  const checkout = await findOwnCheckout(ctx, id);
  if (checkout.amount === 0) return settleFromWallet(ctx, checkout, input);

  const charge = await askProcessor(ctx, (gateway) => gateway.verify(receipt));
  if (charge?.productId !== checkout.id) refuse('receipt_not_valid');
  const payment = await settleCharge(ctx, checkout, charge);
  if (payment.refunds.some((refund) => refund.reason === 'unfulfilled')) {
    refuse('payment_refunded', { amount: payment.amount });
  }
  return { checkout, payment };
}

/** Safe to repeat with or without a key: a checkout is paid once. */
export async function payCheckout(
  ctx: PlayerContext,
  input: Input<'payCheckout'>,
): Promise<Reply<'payCheckout'>> {
  const { checkout, payment } =
    input.method === 'card'
      ? await payByCard(ctx, input)
      : await settleFromWallet(ctx, { id: input.id, userId: ctx.userId }, input);
  return { checkout: describeCheckout({ ...checkout, status: 'paid' }), payment };
}

/** Settles charges whose receipts never arrived, even at a club that the player has left. */
export async function restoreReceipts(
  ctx: UserContext,
  { receipts }: Input<'restoreReceipts'>,
): Promise<Reply<'restoreReceipts'>> {
  const items: Payment[] = [];
  for (const receipt of receipts) {
    const charge = await askProcessor(ctx, (gateway) => gateway.verify(receipt));
    if (!charge) continue;
    const recorded = ctx.db
      .selectFrom('payments')
      .select('id')
      .where('providerRef', '=', charge.reference);
    const checkout = await selectCheckouts(ctx)
      .where('id', '=', charge.productId)
      .where('userId', '=', ctx.userId)
      .where((eb) => eb.not(eb.exists(recorded)))
      .executeTakeFirst();
    if (!checkout) continue;
    const club = await loadClub(ctx, checkout.clubId);
    items.push(await settleCharge({ ...ctx, club }, checkout, charge));
  }
  return { items };
}
