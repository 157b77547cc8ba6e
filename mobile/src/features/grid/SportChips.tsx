import type { Sport } from '@splitstep/shared/api/types';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';

interface SportChipsProps {
  sports: readonly Sport[];
  sport: Sport;
  onChange: (sport: Sport) => void;
}

export const SportChips = memo(function SportChips({ sports, sport, onChange }: SportChipsProps) {
  const { t } = useTranslation();
  return (
    <ChipRow spokenLabel={t('book.sport')}>
      {sports.map((option) => (
        <Chip
          key={option}
          label={t(`common.sports.${option}`)}
          selected={option === sport}
          onPress={() => onChange(option)}
        />
      ))}
    </ChipRow>
  );
});
