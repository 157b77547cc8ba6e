import { useTranslation } from 'react-i18next';
import { HeroCard } from '../../components/HeroCard';
import { Screen } from '../../features/status/Screen';
import { useClub } from '../../hooks/clubs';
import { sportNames } from '../../utils/sports';
import { ClubContact } from './ClubContact';
import { ClubHours } from './ClubHours';
import { ClubPolicy } from './ClubPolicy';
import { LeaveClub } from './LeaveClub';

export function ClubInfoScreen() {
  const { t } = useTranslation();
  const club = useClub();
  return (
    <Screen title={t('clubs.info.title')}>
      <HeroCard
        overline={sportNames(club.sports)}
        title={club.name}
        subtitle={club.contact.address}
      />
      <ClubHours hours={club.hours} timezone={club.timezone} />
      <ClubContact contact={club.contact} />
      <ClubPolicy policy={club.policy} />
      <LeaveClub club={club} />
    </Screen>
  );
}
