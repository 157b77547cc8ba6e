import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { QueryView } from '../../features/status/QueryView';
import { Screen } from '../../features/status/Screen';
import { useClub } from '../../hooks/clubs';
import { useProducts } from '../../hooks/products';
import { CartBar } from './CartBar';
import { ProductGrid, ProductGridSkeleton } from './ProductGrid';

export function ShopScreen() {
  const { t } = useTranslation();
  const club = useClub();
  const query = useProducts();
  return (
    <Screen key={club.id} scroll={!query.data?.length}>
      <QueryView query={query} skeleton={<ProductGridSkeleton />}>
        {(products) =>
          products.length > 0 ? (
            <>
              <ProductGrid products={products} />
              <CartBar products={products} />
            </>
          ) : (
            <EmptyState
              icon="bag-handle-outline"
              title={t('shop.emptyTitle')}
              message={t('shop.emptyMessage')}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
