import type { Club } from '@splitstep/shared/api/types';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { ListCard } from '../../components/ListCard';
import { RadioRow } from '../../components/RadioRow';
import { useActiveClub } from '../../hooks/clubs';
import { sportNames } from '../../utils/sports';

interface JoinedClubsProps {
  clubs: Club[];
  onPick: (clubId: string) => void;
}

export function JoinedClubs({ clubs, onPick }: JoinedClubsProps) {
  const { t } = useTranslation();
  const active = useActiveClub();
  return (
    <ListCard radioGroup={t('clubs.yours')}>
      {clubs.map((club) => (
        <RadioRow
          key={club.id}
          leading={<Avatar club name={club.name} size={40} />}
          title={club.name}
          spokenLabel={club.name}
          subtitle={sportNames(club.sports)}
          selected={club.id === active?.id}
          onPress={() => onPick(club.id)}
        />
      ))}
    </ListCard>
  );
}
