import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';

export function OrdersRow() {
  const { t } = useTranslation();
  return (
    <ListRow
      icon="bag-handle-outline"
      title={t('shop.orders.title')}
      subtitle={t('shop.orders.summary')}
      onPress={() => router.push('/orders')}
    />
  );
}
