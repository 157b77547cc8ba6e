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
            <EmptyState icon="bag-handle-outline" title={t('shop.emptyTitle')} message={t('shop.emptyMessage')} />
          )
        }
      </QueryView>
    </Screen>
  );
}
