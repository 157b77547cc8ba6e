import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { ListSkeleton } from '../../components/Skeleton';
import { Receipt } from '../../features/receipt/Receipt';
import { QueryView } from '../../features/status/QueryView';
import { Screen } from '../../features/status/Screen';
import { useFormat } from '../../hooks/format';
import { useOrder } from '../../hooks/orders';
import { dotted } from '../../utils/text';
import { PickupCard } from './PickupCard';
import { ProductPicture } from './ProductPicture';
import { TotalRow } from './TotalRow';

export function OrderScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const query = useOrder(useLocalSearchParams<{ id: string }>().id);
  return (
    <Screen title={t('shop.orders.receipt')}>
      <QueryView query={query} skeleton={<ListSkeleton hero />}>
        {(order) => (
          <>
            <PickupCard order={order} />
            <Section title={t('shop.orders.contents')}>
              <ListCard>
                {order.lines.map(({ sku, name, label, qty, price, imageUrl }) => (
                  <ListRow
                    key={sku}
                    leading={<ProductPicture url={imageUrl} size={48} />}
                    title={name}
                    subtitle={dotted(label, `${qty} × ${format.money(price)}`)}
                    trailing={format.money(qty * price)}
                  />
                ))}
                <TotalRow lines={order.lines} />
              </ListCard>
            </Section>
            {order.payment && <Receipt payment={order.payment} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
