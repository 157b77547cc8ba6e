import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';

interface CategoryFilterProps {
  categories: string[];
  /** Undefined selects every category. */
  value: string | undefined;
  onChange: (category: string | undefined) => void;
}

export function CategoryFilter({ categories, value, onChange }: CategoryFilterProps) {
  const { t } = useTranslation();
  return (
    <ChipRow spokenLabel={t('shop.category')}>
      <Chip label={t('shop.all')} selected={!value} onPress={() => onChange(undefined)} />
      {categories.map((category) => (
        <Chip
          key={category}
          label={category}
          selected={category === value}
          onPress={() => onChange(category)}
        />
      ))}
    </ChipRow>
  );
}
