import type { MembershipPlan } from '@splitstep/shared/api/types';
import { firstRenewal } from '@splitstep/shared/rules/renewal';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../components/toast';
import { PaySheet } from '../../features/pay/PaySheet';
import { plainBill } from '../../features/pay/plainBill';
import { useAcceptsCard } from '../../hooks/checkout';
import { useFormat } from '../../hooks/format';
import { useNow } from '../../hooks/now';
import { useReserve } from '../../hooks/reserve';
import { useShortDate } from '../../hooks/shortDate';

interface JoinSheetProps {
  plan: MembershipPlan;
  onClose: () => void;
}

export function JoinSheet({ plan: { id, name, price, period }, onClose }: JoinSheetProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const shortDate = useShortDate();
  const acceptsCard = useAcceptsCard();
  const reserve = useReserve('subscribe');
  const date = shortDate(firstRenewal(period, format.localDate(useNow())));
  return (
    <PaySheet
      title={name}
      subtitle={t(`plans.priceEach.${period}`, { price: format.money(price) })}
      policy={t(acceptsCard ? 'plans.policyCard' : 'plans.policyCredit', { date })}
      bill={plainBill('subscription', price)}
      reserve={() => reserve({ planId: id })}
      onPaid={() => {
        showToast({ message: t('plans.joined', { name }) });
        router.dismissTo('/wallet');
      }}
      onClose={onClose}
    />
  );
}
