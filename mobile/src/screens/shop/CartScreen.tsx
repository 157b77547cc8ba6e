export function CartScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const cart = useCart();
  const products = useProducts();
  const isOffline = useIsOffline();
  const [isPaying, setIsPaying] = useState(false);
  const lines = products.data ? priceCart(cart.items, products.data) : [];
  const total = totalOf(lines);
  // While the player pays, the stock that seems to be missing is their own hold.
  const short = isPaying ? [] : lines.filter(fallsShort);

  const footer = (
    <>
      {short.length > 0 ? (
        <Notice tone="warning" message={t('shop.cart.fixFirst')} />
      ) : (
        <Notice icon="storefront-outline" message={t('shop.pickup')} />
      )}
      <Button
        label={dotted(t('shop.cart.checkout'), format.money(total))}
        disabled={isOffline || short.length > 0}
        onPress={() => setIsPaying(true)}
      />
    </>
  );
  return (
    <Screen title={t('shop.cart.title')} footer={lines.length > 0 && footer}>
      <QueryView query={products}>
        {() =>
          lines.length > 0 ? (
            <ListCard>
              {lines.map((line) => (
                <CartRow
                  key={line.sku}
                  line={line}
                  isShort={short.includes(line)}
                  onChange={(qty) => cart.put({ ...line, qty })}
                />
              ))}
              <TotalRow lines={lines} />
            </ListCard>
          ) : (
            <ShopEmptyState title={t('shop.cart.emptyTitle')} message={t('shop.cart.emptyMessage')} />
          )
        }
      </QueryView>
      <PaySheet
        open={isPaying}
        title={t('shop.cart.checkout')}
        subtitle={countItems(lines)}
        policy={t('shop.cart.policy')}
        bill={plainBill('order', total)}
        reserve={cart.reserve}
        changes={['products', 'orders']}
        onRefused={({ code }) => {
          if (code === 'out_of_stock') setIsPaying(false);
        }}
        onPaid={({ subjectId }) => {
          router.replace(`/orders/${subjectId}`);
          cart.empty();
        }}
        onClose={() => setIsPaying(false)}
      />
    </Screen>
  );
}
