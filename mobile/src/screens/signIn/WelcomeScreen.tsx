import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ProfileFields } from '../../features/profileForm/ProfileFields';
import { useProfileForm } from '../../features/profileForm/useProfileForm';
import { signOut } from '../../hooks/account';
import { EntryPage } from './EntryPage';

export function WelcomeScreen() {
  const { t } = useTranslation();
  const form = useProfileForm();
  return (
    <EntryPage
      overline={t('signIn.welcome.overline')}
      title={t('signIn.welcome.title')}
      message={t('signIn.welcome.message')}
    >
      <ProfileFields form={form} />
      <Button label={t('common.continue')} busy={form.isSaving} onPress={form.save} />
      <Button
        variant="plain"
        size="small"
        label={t('signIn.welcome.otherAccount')}
        onPress={() => void signOut()}
      />
    </EntryPage>
  );
}
