import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useClub } from '../../hooks/clubs';

/** What the player has at the active club. */
export function ClubSection() {
  const { t } = useTranslation();
  const club = useClub();
  return (
    <Section title={t('me.atClub', { club: club.name })}>
      <ListCard>
        <ListRow
          icon="information-circle-outline"
          title={t('clubs.info.title')}
          subtitle={t('clubs.info.summary')}
          onPress={() => router.push('/club-info')}
        />
      </ListCard>
    </Section>
  );
}
