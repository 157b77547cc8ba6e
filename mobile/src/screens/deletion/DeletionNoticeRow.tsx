import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';

export function DeletionNoticeRow() {
  const { t } = useTranslation();
  return (
    <ListRow
      icon="document-text-outline"
      title={t('deletion.readNotice')}
      onPress={() => router.push('/legal/deletion')}
    />
  );
}
