import { MAX_SEARCH_LENGTH } from '@splitstep/shared/api/values';
import { useTranslation } from 'react-i18next';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { InputBox, type InputProps } from './InputBox';

interface SearchFieldProps extends InputProps {
  /** Spoken, and shown while the field is empty. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, ...input }: SearchFieldProps) {
  const { t } = useTranslation();
  return (
    <InputBox
      role="searchbox"
      aria-label={label}
      placeholder={label}
      enterKeyHint="search"
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={MAX_SEARCH_LENGTH}
      leading={<Icon name="search" color="muted" />}
      trailing={
        input.value !== '' && (
          <IconButton
            icon="close-circle"
            size={20}
            color="muted"
            spokenLabel={t('common.clearSearch')}
            onPress={() => input.onChangeText('')}
          />
        )
      }
      {...input}
    />
  );
}
