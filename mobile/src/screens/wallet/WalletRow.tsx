import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { useFormat } from '../../hooks/format';
import { useWallet } from '../../hooks/wallet';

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
