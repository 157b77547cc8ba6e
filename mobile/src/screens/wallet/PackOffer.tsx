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
