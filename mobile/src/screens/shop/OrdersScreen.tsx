import type { Order } from '@splitstep/shared/api/types';
import { nameLines } from '@splitstep/shared/rules/cart';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { ListRow } from '../../components/ListRow';
import { PagedList } from '../../components/PagedList';
import type { Tone } from '../../components/tones';
import { QueryView } from '../../features/status/QueryView';
import { refreshScreen } from '../../features/status/refreshScreen';
import { Screen } from '../../features/status/Screen';
import { useFormat } from '../../hooks/format';
import { useOrders } from '../../hooks/orders';
import { useShortDate } from '../../hooks/shortDate';
import { dotted, spoken } from '../../utils/text';
import { ProductPicture } from './ProductPicture';
import { ShopEmptyState } from './ShopEmptyState';

const statusTones: Partial<Record<Order['status'], Tone>> = { paid: 'warning', ready: 'primary' };

function OrderRow({ order }: { order: Order }) {
  const { t } = useTranslation();
  const format = useFormat();
  const shortDate = useShortDate();
  const title = nameLines(order.lines);
  const subtitle = dotted(shortDate(order.createdAt), format.money(order.total));
  const status = t(`shop.orders.status.${order.status}`);
  return (
    <ListRow
      leading={<ProductPicture url={order.lines[0]?.imageUrl ?? null} size={48} />}
      title={title}
      subtitle={subtitle}
      trailing={<Badge label={status} tone={statusTones[order.status] ?? 'neutral'} />}
      chevron={false}
      spokenLabel={spoken(title, subtitle, status)}
      onPress={() => router.push(`/orders/${order.id}`)}
    />
  );
}

export function OrdersScreen() {
  const { t } = useTranslation();
  const query = useOrders();
  return (
    <Screen title={t('shop.orders.title')} scroll={!query.data}>
      <QueryView query={query}>
        {(orders) => (
          <PagedList
            items={orders}
            paging={query}
            renderRow={(order) => <OrderRow order={order} />}
            empty={
              <ShopEmptyState
                title={t('shop.orders.emptyTitle')}
                message={t('shop.orders.emptyMessage')}
              />
            }
            onRefresh={refreshScreen}
          />
        )}
      </QueryView>
    </Screen>
  );
}
