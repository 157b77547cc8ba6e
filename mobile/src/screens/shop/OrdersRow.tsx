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
