import { PHONE_PATTERN } from '@splitstep/shared/api/values';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe, useUpdateMe } from '../../hooks/account';

/** The player's name and phone number. Errors show from the first try to save. */
export function useProfileForm(onSaved?: () => void) {
  const { t } = useTranslation();
  const me = useMe();
  const update = useUpdateMe();
  const [edits, setEdits] = useState<{ name?: string; phone?: string }>({});
  const [hasTried, setHasTried] = useState(false);

  const values = { name: me.name, phone: me.phone ?? '', ...edits };
  const name = values.name.trim();
  const phone = values.phone.trim() || null;
  const nameError = name ? undefined : t('me.profile.nameMissing');
  const phoneError =
    !phone || PHONE_PATTERN.test(phone) ? undefined : t('me.profile.phoneNotValid');

  return {
    values,
    errors: hasTried ? { name: nameError, phone: phoneError } : {},
    edit: (change: typeof edits) => setEdits((earlier) => ({ ...earlier, ...change })),
    isChanged: name !== me.name || phone !== me.phone,
    isSaving: update.isPending,
    save: () => {
      setHasTried(true);
      if (nameError || phoneError || update.isPending) return;
      update.mutate({ name, phone }, { onSuccess: onSaved });
    },
  };
}
