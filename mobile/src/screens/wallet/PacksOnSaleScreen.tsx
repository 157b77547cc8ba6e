import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { CardsSkeleton } from '../../components/Skeleton';
import { QueryView } from '../../features/status/QueryView';
import { Screen } from '../../features/status/Screen';
import { usePackProducts } from '../../hooks/packs';
import { PackOffer } from './PackOffer';

export function PacksOnSaleScreen() {
  const { t } = useTranslation();
  const query = usePackProducts();
  return (
    <Screen title={t('packs.title')}>
      <QueryView query={query} skeleton={<CardsSkeleton />}>
        {(products) =>
          products.length > 0 ? (
            products.map((product) => <PackOffer key={product.id} product={product} />)
          ) : (
            <EmptyState
              icon="ticket-outline"
              title={t('packs.noneTitle')}
              message={t('packs.noneMessage')}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
