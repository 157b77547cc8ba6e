export function WalletRow() {
  const { t } = useTranslation();
  const format = useFormat();
  const wallet = useWallet().data;
  return (
    <ListRow
      icon="wallet-outline"
      title={t('wallet.title')}
      subtitle={t('wallet.summary')}
      trailing={wallet && format.money(wallet.credit)}
      onPress={() => router.push('/wallet')}
    />
  );
}
