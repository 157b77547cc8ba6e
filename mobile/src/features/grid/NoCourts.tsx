import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';

export function NoCourts() {
  const { t } = useTranslation();
  return (
    <EmptyState icon="grid-outline" title={t('book.noCourts')} message={t('book.noCourtsHint')} />
  );
}
