import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ListRow } from '../../components/ListRow';
import { signOut, useMe } from '../../hooks/account';

export function SignOutRow() {
  const { t } = useTranslation();
  const { email } = useMe();
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <ListRow
        danger
        icon="log-out-outline"
        title={t('me.signOut.action')}
        chevron={false}
        onPress={() => setIsAsking(true)}
      />
      <ConfirmSheet
        danger
        open={isAsking}
        onClose={() => setIsAsking(false)}
        title={t('me.signOut.title')}
        message={t('me.signOut.message', { email })}
        confirmLabel={t('me.signOut.action')}
        onConfirm={() => void signOut()}
      />
    </>
  );
}
