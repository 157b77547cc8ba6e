import type { MembershipSubscription } from '@splitstep/shared/api/types';
import { addDays } from '@splitstep/shared/utils/clubTime';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { SwitchRow } from '../../components/SwitchRow';
import { useFormat } from '../../hooks/format';
import { useUpdateSubscription } from '../../hooks/plans';
import { useShortDate } from '../../hooks/shortDate';
import { dotted, spoken } from '../../utils/text';
import { StopRenewalSheet } from './StopRenewalSheet';

interface RenewalSwitchProps {
  title: string;
  subscription: MembershipSubscription;
}

export function RenewalSwitch({ title, subscription }: RenewalSwitchProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const shortDate = useShortDate();
  const update = useUpdateSubscription();
  const [isAsking, setIsAsking] = useState(false);
  const { id, name, status, renewsAt, autoRenew, period, price } = subscription;
  const lastDay = shortDate(addDays(renewsAt, -1));

  if (!subscription.renewable) {
    return <ListRow title={title} subtitle={t('plans.retired', { date: lastDay })} />;
  }
  const subtitle = autoRenew
    ? dotted(
        t(status === 'past_due' ? 'plans.dueSince' : 'plans.renews', { date: shortDate(renewsAt) }),
        t(`plans.priceEach.${period}`, { price: format.money(price) }),
      )
    : t('plans.runsOut', { date: lastDay });
  return (
    <>
      <SwitchRow
        title={title}
        subtitle={subtitle}
        spokenLabel={spoken(t('plans.autoRenew'), name, subtitle)}
        value={update.pendingInput?.autoRenew ?? autoRenew}
        disabled={update.disabled}
        onChange={(on) => (on ? update.mutate({ id, autoRenew: true }) : setIsAsking(true))}
      />
      {isAsking && (
        <StopRenewalSheet
          subscription={subscription}
          lastDay={lastDay}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
