import type { Command } from 'commander';
import { announce } from '../../services/announcements/announcements';
import { SLUG_HELP } from '../arguments';
import { formatCount } from '../output';
import type { Runtime } from '../runtime';

export function registerAnnounceCommand(cli: Command, runtime: Runtime): void {
  cli
    .command('announce')
    .description("post news or an offer on the members' Home screen")
    .argument('<slug>', SLUG_HELP)
    .argument('<title>', 'the headline, in quotes')
    .argument('[body]', 'the text under the headline, in quotes', '')
    .option('--offer', 'post a member offer, which also notifies every member')
    .action(async (slug: string, title: string, body: string, options: { offer?: boolean }) => {
      const ctx = await runtime.getClubContext(slug);
      const { told } = await announce(ctx, { kind: options.offer ? 'offer' : 'news', title, body });
      runtime.printLines(
        options.offer
          ? `Posted the offer and notified ${formatCount(told, 'member')}.`
          : 'Posted the news.',
      );
    });
}
