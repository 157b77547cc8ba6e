import { weekdayOf } from '@splitstep/shared/utils/clubTime';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { useClub } from '../../hooks/clubs';
import { useFormat } from '../../hooks/format';
import { useNow } from '../../hooks/now';
import { hoursOn } from '../../utils/openingHours';

export function ClubToday() {
  const { t } = useTranslation();
  const { hours } = useClub();
  const format = useFormat();
  const today = weekdayOf(format.localDate(useNow()));
  if (hours.length === 0) return null;
  return (
    <ListCard>
      <ListRow
        icon="time-outline"
        title={t('clubs.info.hoursToday')}
        subtitle={hoursOn(today, hours, format)}
        onPress={() => router.push('/club-info')}
      />
    </ListCard>
  );
}
