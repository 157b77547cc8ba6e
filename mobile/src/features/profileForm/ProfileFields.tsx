import { MAX_NAME_LENGTH } from '@splitstep/shared/api/values';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { TextField } from '../../components/TextField';
import type { useProfileForm } from './useProfileForm';

export function ProfileFields({ form }: { form: ReturnType<typeof useProfileForm> }) {
  const { t } = useTranslation();
  const phoneField = useRef<TextInput>(null);
  return (
    <>
      <TextField
        kind="name"
        label={t('me.profile.name')}
        value={form.values.name}
        error={form.errors.name}
        maxLength={MAX_NAME_LENGTH}
        onChangeText={(name) => form.edit({ name })}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => phoneField.current?.focus()}
      />
      <TextField
        ref={phoneField}
        kind="phone"
        label={t('me.profile.phone')}
        hint={t('me.profile.phoneHint')}
        value={form.values.phone}
        error={form.errors.phone}
        onChangeText={(phone) => form.edit({ phone })}
        enterKeyHint="done"
        onSubmitEditing={form.save}
      />
    </>
  );
}
