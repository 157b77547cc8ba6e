import type { PackProduct } from '@splitstep/shared/api/types';
import { sessionValue } from '@splitstep/shared/rules/paymentMethods';
import { addDays } from '@splitstep/shared/utils/clubTime';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../components/toast';
import { PaySheet } from '../../features/pay/PaySheet';
import { plainBill } from '../../features/pay/plainBill';
import { useClub } from '../../hooks/clubs';
import { useIsOffline } from '../../hooks/connection';
import { useFormat } from '../../hooks/format';
import { useNow } from '../../hooks/now';
import { useReserve } from '../../hooks/reserve';
import { useShortDate } from '../../hooks/shortDate';
import { dotted } from '../../utils/text';
import { OfferCard } from './OfferCard';

export function PackOffer({ product }: { product: PackProduct }) {
  const { t } = useTranslation();
  const format = useFormat();
  const shortDate = useShortDate();
  const club = useClub();
  const isOffline = useIsOffline();
  const reserve = useReserve('buyPack');
  const [isBuying, setIsBuying] = useState(false);
  const { name, price, appliesTo, validDays } = product;
  const sessions = t('packs.sessions', { count: product.sessions });
  const each = t('packs.each', { amount: format.moneyShort(sessionValue(product)) });
  const lastDay = addDays(format.localDate(useNow()), validDays);
  return (
    <>
      <OfferCard
        badge={{ label: sessions }}
        name={name}
        price={format.moneyShort(price)}
        priceNote={each}
        points={[t(`packs.paysFor.${appliesTo}`), t('packs.validFor', { count: validDays })]}
        action={{
          label: t('packs.buy', { price: format.money(price) }),
          disabled: isOffline,
          onPress: () => setIsBuying(true),
        }}
      />
      <PaySheet
        open={isBuying}
        title={name}
        subtitle={dotted(sessions, each)}
        policy={t('packs.policy', { date: shortDate(lastDay), club: club.name })}
        bill={plainBill('pack', price)}
        reserve={() => reserve({ packProductId: product.id })}
        onPaid={() => {
          showToast({ message: t('packs.bought', { name }) });
          router.dismissTo('/wallet');
        }}
        onClose={() => setIsBuying(false)}
      />
    </>
  );
}
