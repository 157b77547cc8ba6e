import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { useClub } from '../../hooks/clubs';

/** Leads back to the shop, if the club still has one. */
export function ShopEmptyState(words: { title: string; message: string }) {
  const { t } = useTranslation();
  const { features } = useClub();
  const browse = { label: t('shop.browse'), onPress: () => router.dismissTo('/shop') };
  return (
    <EmptyState icon="bag-handle-outline" {...words} action={features.shop ? browse : undefined} />
  );
}
