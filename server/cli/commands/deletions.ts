import type { Command } from 'commander';
import type { DeletionEffect } from '@splitstep/shared/api/types';
import { formatMoney, sum } from '@splitstep/shared/utils/money';
import { wallTime } from '../../i18n/describeTime';
import { listDeletionEffects } from '../../services/departures/accountClosure';
import { listDeletionRequests } from '../../services/departures/deletionRequests';
import { eraseAccount } from '../../services/departures/erasure';
import { EMAIL_HELP } from '../arguments';
import { CommandError } from '../errors';
import { findUser } from '../lookup';
import { formatCount, formatTable } from '../output';
import type { Runtime } from '../runtime';

function formatEffectRow({ club, credit, packs, bookings, shares, programs }: DeletionEffect) {
  const formatTotal = (amounts: number[]) => formatMoney(sum(amounts), club.currency, 'en');
  const refunds = [...bookings, ...programs].map(({ refund }) => refund);
  return {
    Club: club.name,
    Credit: formatTotal([credit]),
    Bookings: bookings.length,
    Programs: programs.length,
    'Refunds to credit': formatTotal(refunds.map(({ toCredit }) => toCredit)),
    'Refunded sessions': sum(refunds.map(({ packSessions }) => packSessions)),
    'Paid shares': formatTotal(shares.map(({ amount }) => amount)),
    Packs: packs
      .map((pack) => `${pack.name} (${formatCount(pack.remaining, 'session')})`)
      .join(', '),
  };
}

export function registerDeletionCommands(cli: Command, runtime: Runtime): void {
  cli
    .command('deletions')
    .description('list the pending account deletion requests')
    .action(async () => {
      const requests = await listDeletionRequests(await runtime.getContext());
      const rows = requests.map((request) => ({
        'E-mail': request.email,
        Name: request.name,
        'Requested (UTC)': wallTime(request.requestedAt, 'UTC'),
        'Erasure due (UTC)': wallTime(request.erasesAt, 'UTC'),
      }));
      runtime.printLines(...formatTable(rows, 'No deletion requests.'));
    });

  cli
    .command('erase')
    .description("erase an account's personal data at every club, permanently")
    .argument('<email>', EMAIL_HELP)
    .option('--without-request', 'accept an account with no deletion request from the app')
    .option('--yes', 'erase the account; without it, only list what is left to settle')
    .action(async (email: string, options: { withoutRequest?: boolean; yes?: boolean }) => {
      const ctx = await runtime.getContext();
      const user = await findUser(ctx, email);
      if (user.deletionRequestedAt === null && !options.withoutRequest) {
        throw new CommandError(
          `${email} has no deletion request. If they asked outside the app, add --without-request.`,
        );
      }
      const effects = await listDeletionEffects(ctx, user.id);
      runtime.printLines(
        ...formatTable(effects.map(formatEffectRow), 'Nothing is left to settle.'),
      );
      if (!options.yes) {
        runtime.printLines(`Nothing has changed. Add --yes to erase ${email}.`);
        return;
      }
      await eraseAccount(ctx, user.id);
      runtime.printLines(`Erased ${email}. Their payments stay in the books, without a name.`);
    });
}
