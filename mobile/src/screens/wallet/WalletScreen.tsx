export function WalletScreen() {
  const { t } = useTranslation();
  const wallet = useWallet();
  return (
    <Screen title={t('wallet.title')}>
      <QueryView query={wallet} skeleton={<ListSkeleton hero />}>
        {({ credit, packs, subscriptions }) => (
          <>
            <Balance credit={credit} />
            <PastDueNotices subscriptions={subscriptions} />
            <PacksSection packs={packs} />
            <MembershipSection subscriptions={subscriptions} />
            <RecentActivity />
            <ListCard>
              <ListRow
                icon="receipt-outline"
                title={t('wallet.payments.title')}
                subtitle={t('wallet.payments.summary')}
                onPress={() => router.push('/wallet/payments')}
              />
            </ListCard>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
