import type { Instant } from '@splitstep/shared/utils/instant';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { NoticeCard } from '../../components/NoticeCard';
import { useFormat } from '../../hooks/format';
import { useNow } from '../../hooks/now';
import type { Setback } from './payFlow';
import type { Pay } from './usePay';

function SetbackCard({ setback, amount }: { setback: Setback; amount: number }) {
  const { t } = useTranslation();
  const format = useFormat();
  switch (setback.kind) {
    case 'declined':
      return (
        <NoticeCard
          tone="danger"
          icon="card-outline"
          title={t('pay.declinedTitle', { reason: setback.reason })}
          message={t('pay.declinedMessage')}
        />
      );
    case 'repriced':
      return (
        <NoticeCard
          tone="danger"
          icon="pricetag-outline"
          title={t('pay.repricedTitle', { amount: format.money(amount) })}
          message={t('pay.repricedMessage', { shown: format.money(setback.shown) })}
        />
      );
    case 'refunded':
      return (
        <NoticeCard
          tone="danger"
          icon="arrow-undo-outline"
          title={t('pay.refundedTitle')}
          message={t('errors.payment_refunded')}
        />
      );
  }
}

function HoldCountdown({ until }: { until: Instant }) {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow('second');
  const left = format.countdown(now, until);
  const message = now < until ? t('pay.held', { left }) : t('pay.holdLapsed');
  return <Notice tone="warning" icon="hourglass-outline" message={message} />;
}

/** Where an unfinished payment stands. */
export function PayStatus({ pay }: { pay: Pay }) {
  const { t } = useTranslation();
  if (pay.isBusy || pay.isDone) return null;
  if (pay.isUnanswered) {
    return <NoticeCard title={t('pay.unansweredTitle')} message={t('pay.unansweredMessage')} />;
  }
  return (
    <>
      {pay.setback && <SetbackCard setback={pay.setback} amount={pay.bill.amount} />}
      {pay.hold && <HoldCountdown until={pay.hold.expiresAt} />}
    </>
  );
}
