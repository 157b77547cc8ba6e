import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useClub } from '../../hooks/clubs';
import { useShowsOrders } from '../../hooks/orders';
import { OrdersRow } from '../shop/OrdersRow';
import { WalletRow } from '../wallet/WalletRow';

/** What the player has at the active club. */
export function ClubSection() {
  const { t } = useTranslation();
  const club = useClub();
  const showsOrders = useShowsOrders();
  return (
    <Section title={t('me.atClub', { club: club.name })}>
      <ListCard>
        <WalletRow />
        {showsOrders && <OrdersRow />}
        <ListRow
          icon="information-circle-outline"
          title={t('clubs.info.title')}
          subtitle={t('clubs.info.summary')}
          onPress={() => router.push('/club-info')}
        />
      </ListCard>
    </Section>
  );
}
