import type { Command } from 'commander';
import { moneyIn } from '../../services/clubFile/money';
import { transact } from '../../services/core/transaction';
import { changeCredit } from '../../services/payments/credit';
import { getWallet } from '../../services/wallet/wallet';
import { EMAIL_HELP, parseDelta, SLUG_HELP } from '../arguments';
import { CommandError } from '../errors';
import { findMember } from '../lookup';
import { formatAmount } from '../output';
import type { Runtime } from '../runtime';

export function registerCreditCommand(cli: Command, runtime: Runtime): void {
  cli
    .command('credit')
    .description("add credit sold at the desk to a member's balance, or deduct some")
    .argument('<slug>', SLUG_HELP)
    .argument('<email>', EMAIL_HELP)
    .argument('<amount>', "in the club's currency, such as 50 or -12.50")
    // commander would otherwise reject a negative amount such as -12,50 as an unknown option.
    .allowUnknownOption()
    .action(async (slug: string, email: string, amountText: string) => {
      const ctx = await findMember(await runtime.getClubContext(slug), email);
      const amount = parseDelta('The amount', moneyIn(ctx.club.policy.currency), amountText);
      const { credit } = await getWallet(ctx);
      if (credit + amount < 0) {
        throw new CommandError(`${email} has only ${formatAmount(ctx, credit)} of credit.`);
      }

      const reason = amount > 0 ? 'topup' : 'purchase';
      const balance = await transact(ctx, (tx) =>
        changeCredit(tx, { amount, reason, paymentId: null }),
      );
      const change = `${amount > 0 ? 'Added' : 'Deducted'} ${formatAmount(ctx, Math.abs(amount))}`;
      runtime.printLines(`${change}. ${email} now has ${formatAmount(ctx, balance)}.`);
    });
}
