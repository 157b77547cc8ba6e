import { refuse } from '@splitstep/shared/api/errors';
import type { Input, Reply } from '@splitstep/shared/api/types';
import type { MemberContext } from '../core/context';
import { transactOnce } from '../core/idempotency';
import { openCheckout } from '../payments/checkouts';
import { changeCredit } from '../payments/credit';
import type { Seller } from '../payments/seller';

export function createTopUp(
  ctx: MemberContext,
  { amount }: Input<'createTopUp'>,
): Promise<Reply<'createTopUp'>> {
  if (!ctx.gateway) refuse('card_not_accepted');
  return transactOnce(ctx, async (tx) => ({
    checkout: await openCheckout(tx, { kind: 'topup', subjectId: tx.userId, label: '', amount }),
  }));
}

export const topUpSeller: Seller = {
  async fulfil(tx, { amount }, payment) {
    await changeCredit(tx, { amount, reason: 'topup', paymentId: payment.id });
  },
};
