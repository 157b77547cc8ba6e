import { EMAIL_PATTERN, MAX_EMAIL_LENGTH, SPORTS } from '@splitstep/shared/api/values';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { TextField } from '../../components/TextField';
import { useRequestCode } from '../../hooks/account';
import { sportNames } from '../../utils/sports';
import { EntryPage } from './EntryPage';
import { LegalLinks } from './LegalLinks';

interface EmailStepProps {
  value: string;
  onChange: (value: string) => void;
  onSent: (email: string) => void;
}

export function EmailStep({ value, onChange, onSent }: EmailStepProps) {
  const { t } = useTranslation();
  const request = useRequestCode();
  const [hasTried, setHasTried] = useState(false);
  const email = value.trim();
  const isValid = EMAIL_PATTERN.test(email);

  function send() {
    setHasTried(true);
    if (isValid && !request.isPending)
      request.mutate({ email }, { onSuccess: () => onSent(email) });
  }

  return (
    <EntryPage
      overline={sportNames(SPORTS)}
      title={t('signIn.email.title')}
      message={t('signIn.email.message')}
    >
      <TextField
        kind="email"
        label={t('signIn.email.label')}
        placeholder={t('signIn.email.placeholder')}
        hint={t('signIn.email.hint')}
        error={hasTried && !isValid ? t('signIn.email.notValid') : undefined}
        value={value}
        maxLength={MAX_EMAIL_LENGTH}
        onChangeText={onChange}
        enterKeyHint="send"
        onSubmitEditing={send}
      />
      <Button label={t('signIn.email.send')} busy={request.isPending} onPress={send} />
      <LegalLinks />
    </EntryPage>
  );
}
