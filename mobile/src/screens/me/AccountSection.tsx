import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { SignOutRow } from './SignOutRow';

/** Also on the club picker, for a player who has no club and so no Me tab. */
export function AccountSection() {
  const { t } = useTranslation();
  return (
    <Section title={t('me.account')}>
      <ListCard>
        <ListRow
          icon="person-circle-outline"
          title={t('me.profile.title')}
          subtitle={t('me.profile.summary')}
          onPress={() => router.push('/profile')}
        />
        <SignOutRow />
      </ListCard>
    </Section>
  );
}
