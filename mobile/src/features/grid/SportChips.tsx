import type { Sport } from '@splitstep/shared/api/types';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/Chip';
import { ChoiceGroup } from '../../components/ChoiceGroup';

interface SportChipsProps {
  sports: readonly Sport[];
  sport: Sport;
  onChange: (sport: Sport) => void;
}

export function SportChips({ sports, sport, onChange }: SportChipsProps) {
  const { t } = useTranslation();
  return (
    <ChoiceGroup spokenLabel={t('book.sport')}>
      {sports.map((option) => (
        <Chip
          key={option}
          label={t(`common.sports.${option}`)}
          selected={option === sport}
          onPress={() => onChange(option)}
        />
      ))}
    </ChoiceGroup>
  );
}
