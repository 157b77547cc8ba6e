import type { MembershipSubscription } from '@splitstep/shared/api/types';
import { PAST_DUE_DAYS } from '@splitstep/shared/rules/inclusion';
import { addDays } from '@splitstep/shared/utils/clubTime';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NoticeCard } from '../../components/NoticeCard';
import { showToast } from '../../components/toast';
import { PaySheet } from '../../features/pay/PaySheet';
import { plainBill } from '../../features/pay/plainBill';
import { useIsOffline } from '../../hooks/connection';
import { useFormat } from '../../hooks/format';
import { useReserve } from '../../hooks/reserve';

/** Stays mounted once it is paid, so that its sheet can finish. */
function PastDueNotice({ subscription }: { subscription: MembershipSubscription }) {
  const { t } = useTranslation();
  const format = useFormat();
  const isOffline = useIsOffline();
  const reserve = useReserve('renewSubscription');
  const [isPaying, setIsPaying] = useState(false);
  const { id, name, price, renewsAt, status, autoRenew } = subscription;
  const lastDay = format.date(addDays(renewsAt, PAST_DUE_DAYS - 1));
  return (
    <>
      {status === 'past_due' && autoRenew && (
        <NoticeCard
          title={t('plans.due.title', { name })}
          message={t('plans.due.message', { price: format.money(price), date: lastDay })}
          action={{
            label: t('plans.due.action'),
            disabled: isOffline,
            onPress: () => setIsPaying(true),
          }}
        />
      )}
      <PaySheet
        open={isPaying}
        title={t('plans.due.sheetTitle', { name })}
        subtitle={t('plans.dueSince', { date: format.date(renewsAt) })}
        policy={t('plans.due.policy')}
        bill={plainBill('renewal', price)}
        reserve={() => reserve({ id })}
        onPaid={() => showToast({ message: t('plans.due.done', { name }) })}
        onClose={() => setIsPaying(false)}
      />
    </>
  );
}

export const PastDueNotices = ({ subscriptions }: { subscriptions: MembershipSubscription[] }) =>
  subscriptions.map((one) => <PastDueNotice key={one.id} subscription={one} />);
