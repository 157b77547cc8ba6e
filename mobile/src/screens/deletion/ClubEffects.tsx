import type { DeletionEffect, RefundQuote } from '@splitstep/shared/api/types';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Section } from '../../components/Section';
import { useLocale } from '../../hooks/format';
import { createFormat } from '../../utils/format';
import { dotted } from '../../utils/text';

/** Lists what a deletion request would cancel, refund or leave unsettled at one club. */
export function ClubEffects({ effect }: { effect: DeletionEffect }) {
  const { t } = useTranslation();
  const locale = useLocale();
  const { club, bookings, shares, programs, plans, packs, credit } = effect;
  const format = createFormat({ locale, timezone: club.timezone, currency: club.currency });
  const hasWalletRefund = [...bookings, ...programs].some(
    ({ refund }) => refund.toCredit > 0 || refund.packSessions > 0,
  );
  const hasBalance = credit > 0 || packs.length > 0 || hasWalletRefund;

  function describeRefund({ toCard, toCredit, packSessions }: RefundQuote): string {
    const description = dotted(
      toCard > 0 && t('deletion.refund.card', { amount: format.money(toCard) }),
      toCredit > 0 && t('deletion.refund.credit', { amount: format.money(toCredit) }),
      packSessions > 0 && t('deletion.refund.pack'),
    );
    return description || t('deletion.refund.none');
  }

  return (
    <Section title={club.name}>
      <ListCard>
        {bookings.map(({ id, title, start, refund }) => (
          <ListRow
            key={id}
            icon="calendar-outline"
            title={dotted(title, format.dateWithWeekday(start), format.time(start))}
            subtitle={dotted(t('deletion.effect.booking'), describeRefund(refund))}
          />
        ))}
        {shares.map(({ id, title, start, amount }) => (
          <ListRow
            key={id}
            icon="people-outline"
            title={dotted(title, format.dateWithWeekday(start), format.time(start))}
            subtitle={t('deletion.effect.share', { amount: format.money(amount) })}
          />
        ))}
        {programs.map(({ id, title, refund }) => (
          <ListRow
            key={id}
            icon="trophy-outline"
            title={title}
            subtitle={dotted(t('deletion.effect.program'), describeRefund(refund))}
          />
        ))}
        {plans.map(({ id, name }) => (
          <ListRow
            key={id}
            icon="ribbon-outline"
            title={name}
            subtitle={t('deletion.effect.plan')}
          />
        ))}
        {packs.map(({ id, name, remaining }) => (
          <ListRow
            key={id}
            icon="ticket-outline"
            title={name}
            trailing={t('deletion.effect.sessions', { count: remaining })}
          />
        ))}
        {credit > 0 && (
          <ListRow
            icon="wallet-outline"
            title={t('deletion.effect.credit')}
            trailing={format.money(credit)}
          />
        )}
      </ListCard>
      {hasBalance && <Notice message={t('deletion.effect.settlement')} />}
    </Section>
  );
}
