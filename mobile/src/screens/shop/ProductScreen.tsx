import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ListSkeleton } from '../../components/Skeleton';
import { QueryView } from '../../features/status/QueryView';
import { Screen } from '../../features/status/Screen';
import { useProducts } from '../../hooks/products';
import { ProductPage } from './ProductPage';
import { ShopEmptyState } from './ShopEmptyState';

export function ProductScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useProducts();
  const product = query.data?.find((one) => one.id === id);
  if (product) return <ProductPage product={product} />;
  return (
    <Screen title={t('shop.title')}>
      <QueryView query={query} skeleton={<ListSkeleton hero rows={2} />}>
        {() => (
          <ShopEmptyState
            title={t('shop.product.goneTitle')}
            message={t('shop.product.goneMessage')}
          />
        )}
      </QueryView>
    </Screen>
  );
}
