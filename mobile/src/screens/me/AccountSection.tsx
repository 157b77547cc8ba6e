import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useActiveClub } from '../../hooks/clubs';
import { SignOutRow } from './SignOutRow';

/** Also on the club picker, for a player who has no club and so no Me tab. */
export function AccountSection() {
  const { t } = useTranslation();
  const hasClub = useActiveClub() !== undefined;
  return (
    <Section title={t('me.account')}>
      <ListCard>
        <ListRow
          icon="person-circle-outline"
          title={t('me.profile.title')}
          subtitle={t('me.profile.summary')}
          onPress={() => router.push('/profile')}
        />
        {hasClub && (
          <ListRow
            icon="notifications-outline"
            title={t('notifications.settings.title')}
            subtitle={t('me.notificationsSummary')}
            onPress={() => router.push('/notification-settings')}
          />
        )}
        <ListRow
          icon="shield-checkmark-outline"
          title={t('legal.privacy')}
          subtitle={t('legal.privacySummary')}
          onPress={() => router.push('/legal/privacy')}
        />
        <ListRow
          icon="trash-outline"
          title={t('deletion.title')}
          subtitle={t('deletion.summary')}
          onPress={() => router.push('/delete-account')}
        />
        <SignOutRow />
      </ListCard>
    </Section>
  );
}
