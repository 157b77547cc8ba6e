import { totalOf } from '@splitstep/shared/rules/cart';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/ListCard';
import { Notice } from '../../components/Notice';
import { PaySheet } from '../../features/pay/PaySheet';
import { plainBill } from '../../features/pay/plainBill';
import { QueryView } from '../../features/status/QueryView';
import { Screen } from '../../features/status/Screen';
import { useCart } from '../../hooks/cart';
import { useIsOffline } from '../../hooks/connection';
import { useFormat } from '../../hooks/format';
import { useProducts } from '../../hooks/products';
import { dotted } from '../../utils/text';
import { fallsShort, priceCart } from './cartLines';
import { CartRow } from './CartRow';
import { ShopEmptyState } from './ShopEmptyState';
import { countItems } from './stockWords';
import { TotalRow } from './TotalRow';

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
            <ShopEmptyState
              title={t('shop.cart.emptyTitle')}
              message={t('shop.cart.emptyMessage')}
            />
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
