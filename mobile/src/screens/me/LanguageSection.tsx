import { LANGUAGES } from '@splitstep/shared/api/values';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../components/ListCard';
import { Notice } from '../../components/Notice';
import { RadioRow } from '../../components/RadioRow';
import { Section } from '../../components/Section';
import { useMe, useUpdateMe } from '../../hooks/account';

export function LanguageSection() {
  const { t } = useTranslation();
  const me = useMe();
  const update = useUpdateMe();
  const current = update.pendingInput?.language ?? me.language;
  return (
    <Section title={t('me.language.title')}>
      <ListCard radioGroup={t('me.language.title')}>
        {LANGUAGES.map((language) => (
          <RadioRow
            key={language}
            title={t(`me.language.${language}`)}
            selected={language === current}
            disabled={update.disabled}
            onPress={() => update.mutate({ language })}
          />
        ))}
      </ListCard>
      <Notice message={t('me.language.hint')} />
    </Section>
  );
}
