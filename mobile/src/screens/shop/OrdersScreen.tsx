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
            empty={<ShopEmptyState title={t('shop.orders.emptyTitle')} message={t('shop.orders.emptyMessage')} />}
            onRefresh={refreshScreen}
          />
        )}
      </QueryView>
    </Screen>
  );
}
