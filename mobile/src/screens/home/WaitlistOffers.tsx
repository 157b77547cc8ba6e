import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { OfferNotice } from '../../features/programs/OfferNotice';
import { usePrograms } from '../../hooks/programs';
import { spoken } from '../../utils/text';

export function WaitlistOffers() {
  const { t } = useTranslation();
  const { data: programs = [] } = usePrograms();
  const label = t('programs.offer.take');
  return programs.map(({ id, title, enrollment }) => (
    <OfferNotice
      key={id}
      enrollment={enrollment}
      caption={title}
      action={{
        label,
        spokenLabel: spoken(label, title),
        onPress: () => router.push(`/programs/${id}`),
      }}
    />
  ));
}
