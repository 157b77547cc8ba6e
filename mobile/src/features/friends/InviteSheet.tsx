import type { Booking, Member } from '@splitstep/shared/api/types';
import { activeGuests, placesLeft } from '@splitstep/shared/rules/friends';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { showToast } from '../../components/toast';
import { useAddGuests } from '../../hooks/guests';
import { FriendPicker } from './FriendPicker';

/** Adds guests to an existing `booking`. */
export function InviteSheet({ booking, onClose }: { booking: Booking; onClose: () => void }) {
  const { t } = useTranslation();
  const addGuests = useAddGuests();
  const [selectedMembers, setSelectedMembers] = useState<Member[]>([]);
  const count = selectedMembers.length;

  function handleSuccess() {
    showToast({ message: t('together.friends.sent', { count }) });
    onClose();
  }

  return (
    <FriendPicker
      selectedMembers={selectedMembers}
      maxFriendCount={placesLeft(booking)}
      excludedIds={activeGuests(booking).map(({ userId }) => userId)}
      onChange={setSelectedMembers}
      onClose={onClose}
      footer={
        <Button
          label={t('together.friends.send', { count })}
          busy={addGuests.isPending}
          disabled={addGuests.disabled || count === 0}
          onPress={() =>
            addGuests.mutate(
              { id: booking.id, guestIds: selectedMembers.map(({ id }) => id) },
              { onSuccess: handleSuccess },
            )
          }
        />
      }
    />
  );
}
