import type { Club } from '@splitstep/shared/api/types';
import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { showToast } from '../../components/toast';

export function ClubContact({ contact: { phone, email } }: Pick<Club, 'contact'>) {
  const { t } = useTranslation();
  if (!phone && !email) return null;

  const open = (url: string) =>
    void openURL(url).catch(() => showToast({ message: t('clubs.info.noApp') }));

  return (
    <Section title={t('clubs.info.contact')}>
      <ListCard>
        {!!phone && (
          <ListRow
            icon="call-outline"
            title={t('clubs.info.call')}
            subtitle={phone}
            onPress={() => open(`tel:${phone.replace(/[^\d+]/g, '')}`)}
          />
        )}
        {!!email && (
          <ListRow
            icon="mail-outline"
            title={t('clubs.info.write')}
            subtitle={email}
            onPress={() => open(`mailto:${email.split('@').map(encodeURIComponent).join('@')}`)}
          />
        )}
      </ListCard>
    </Section>
  );
}
