import type { Booking } from '@splitstep/shared/api/types';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { firstName } from '../../utils/text';
import { ReplySheet } from './ReplySheet';

interface ReplyButtonProps {
  booking: Booking;
  variant: 'tinted' | 'accent';
}

export function ReplyButton({ booking, variant }: ReplyButtonProps) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Button
        size="small"
        variant={variant}
        label={t('together.invite.reply')}
        spokenLabel={t('together.invite.replyTo', { name: firstName(booking.ownerName) })}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <ReplySheet booking={booking} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
