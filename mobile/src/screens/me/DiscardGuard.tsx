import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/ConfirmSheet';

/** Asks before the player leaves a screen with changes that are not saved. */
export function DiscardGuard({ isChanged }: { isChanged: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [exit, setExit] = useState<NavigationAction>();
  usePreventRemove(isChanged, ({ data }) => setExit(data.action));
  if (!exit) return null;
  return (
    <ConfirmSheet
      open
      danger
      onClose={() => setExit(undefined)}
      title={t('me.discard.title')}
      message={t('me.discard.message')}
      confirmLabel={t('me.discard.confirm')}
      cancelLabel={t('me.discard.keep')}
      onConfirm={() => navigation.dispatch(exit)}
    />
  );
}
