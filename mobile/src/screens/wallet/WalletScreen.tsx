import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { ListSkeleton } from '../../components/Skeleton';
import { QueryView } from '../../features/status/QueryView';
import { Screen } from '../../features/status/Screen';
import { useWallet } from '../../hooks/wallet';
import { Balance } from './Balance';
import { MembershipSection } from './MembershipSection';
import { PacksSection } from './PacksSection';
import { PastDueNotices } from './PastDueNotices';
import { RecentActivity } from './RecentActivity';

export function WalletScreen() {
  const { t } = useTranslation();
  const wallet = useWallet();
  return (
    <Screen title={t('wallet.title')}>
      <QueryView query={wallet} skeleton={<ListSkeleton hero />}>
        {({ credit, packs, subscriptions }) => (
          <>
            <Balance credit={credit} />
            <PastDueNotices subscriptions={subscriptions} />
            <PacksSection packs={packs} />
            <MembershipSection subscriptions={subscriptions} />
            <RecentActivity />
            <ListCard>
              <ListRow
                icon="receipt-outline"
                title={t('wallet.payments.title')}
                subtitle={t('wallet.payments.summary')}
                onPress={() => router.push('/wallet/payments')}
              />
            </ListCard>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
