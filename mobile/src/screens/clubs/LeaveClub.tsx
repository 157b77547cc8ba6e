import type { Club } from '@splitstep/shared/api/types';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isRefusal } from '../../api/failure';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { showToast } from '../../components/toast';
import { useLeaveClub, useMyClubs } from '../../hooks/clubs';

export function LeaveClub({ club }: { club: Club }) {
  const { t } = useTranslation();
  const leave = useLeaveClub();
  const hasAnotherClub = useMyClubs().data?.some(({ id }) => id !== club.id);
  const [isAsking, setIsAsking] = useState(false);

  function ask() {
    leave.reset();
    setIsAsking(true);
  }

  function onLeft() {
    setIsAsking(false);
    showToast({ message: t('clubs.leave.done', { club: club.name }) });
    // With no club left, the route guard opens the picker.
    if (hasAnotherClub) router.dismissTo('/');
  }

  return (
    <>
      <Button
        variant="danger"
        label={t('clubs.leave.action')}
        disabled={leave.disabled}
        onPress={ask}
      />
      <ConfirmSheet
        danger
        open={isAsking}
        onClose={() => setIsAsking(false)}
        title={t('clubs.leave.title', { club: club.name })}
        message={t('clubs.leave.message')}
        confirmLabel={t('clubs.leave.confirm')}
        cancelLabel={t('clubs.leave.stay')}
        busy={leave.isPending}
        disabled={leave.disabled}
        error={isRefusal(leave.error, 'still_upcoming') ? t('errors.still_upcoming') : undefined}
        onConfirm={() => leave.mutate({ clubId: club.id }, { onSuccess: onLeft })}
      />
    </>
  );
}
