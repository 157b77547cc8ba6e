import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { NoticeCard } from '../../components/NoticeCard';
import { useClub } from '../../hooks/clubs';
import { useFormat } from '../../hooks/format';

/** The way forward where no card is on offer. */
export function DeskCreditNotice({ missing }: { missing?: number }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { name: club, contact } = useClub();
  const contactAction = {
    label: t('clubs.info.contact'),
    onPress: () => router.push('/club-info'),
  };
  return (
    <NoticeCard
      icon="storefront-outline"
      title={t('pay.deskTitle')}
      action={contact.phone || contact.email ? contactAction : undefined}
      message={
        missing
          ? t('pay.deskMessageShort', { club, missing: format.money(missing) })
          : t('pay.deskMessage', { club })
      }
    />
  );
}
