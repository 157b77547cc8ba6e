import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { showToast } from '../../components/toast';
import { ProfileFields } from '../../features/profileForm/ProfileFields';
import { useProfileForm } from '../../features/profileForm/useProfileForm';
import { Screen } from '../../features/status/Screen';
import { useMe } from '../../hooks/account';
import { useIsOffline } from '../../hooks/connection';
import { DiscardGuard } from './DiscardGuard';
import { LanguageSection } from './LanguageSection';

export function ProfileScreen() {
  const { t } = useTranslation();
  const me = useMe();
  const isOffline = useIsOffline();
  const form = useProfileForm(() => showToast({ message: t('me.profile.saved') }));
  return (
    <Screen
      title={t('me.profile.title')}
      refreshable={false}
      footer={
        <Button
          label={t('common.save')}
          busy={form.isSaving}
          disabled={isOffline || !form.isChanged}
          onPress={form.save}
        />
      }
    >
      <ListCard>
        <ListRow icon="mail-outline" title={me.email} subtitle={t('me.profile.emailHint')} />
      </ListCard>
      <ProfileFields form={form} />
      <LanguageSection />
      <DiscardGuard isChanged={form.isChanged} />
    </Screen>
  );
}
