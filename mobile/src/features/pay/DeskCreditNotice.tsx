import { useTranslation } from 'react-i18next';
import { NoticeCard } from '../../components/NoticeCard';
import { useClub } from '../../hooks/clubs';
import { useFormat } from '../../hooks/format';

/** The way forward where no card is on offer. */
export function DeskCreditNotice({ missing }: { missing?: number }) {
  const { t } = useTranslation();
  const format = useFormat();
  const club = useClub().name;
  return (
    <NoticeCard
      icon="storefront-outline"
      title={t('pay.deskTitle')}
      message={
        missing
          ? t('pay.deskMessageShort', { club, missing: format.money(missing) })
          : t('pay.deskMessage', { club })
      }
    />
  );
}
