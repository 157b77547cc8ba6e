import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useAccountSync, useStage } from './hooks/account';
import { upcomingBookingsQuery } from './hooks/bookings';
import { useCheckoutRecovery } from './hooks/checkoutRecovery';
import { useMyClubs } from './hooks/clubs';
import { useLanguageSync } from './hooks/format';
import { useLiveChannel } from './hooks/live';
import { useDeviceRegistration, usePermissionRequestAfterBooking } from './hooks/push';
import { creditEntriesQuery, walletQuery } from './hooks/wallet';

/** Keeps a club's upcoming bookings and wallet fresh, for a switch and for reading offline. */
function KeepAtHand({ clubId }: { clubId: string }) {
  useQuery(walletQuery(clubId));
  useInfiniteQuery(creditEntriesQuery(clubId));
  useInfiniteQuery(upcomingBookingsQuery(clubId));
  return null;
}

/** Unmounts on sign-out, so the next account registers the device token again. */
function PushRegistration() {
  usePermissionRequestAfterBooking();
  useDeviceRegistration();
  return null;
}

/** What runs for as long as the app does, whichever screen is open. */
export function BackgroundWork() {
  useAccountSync();
  useLanguageSync();
  useLiveChannel();
  useCheckoutRecovery();
  const { data: clubs = [] } = useMyClubs();
  const isInClub = useStage() === 'inClub';
  return (
    <>
      {clubs.map(({ id }) => (
        <KeepAtHand key={id} clubId={id} />
      ))}
      {isInClub && <PushRegistration />}
    </>
  );
}
