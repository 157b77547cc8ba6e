import { queryClient } from '../api/queryClient';
import { useClub } from './clubs';
import { useClubWrite } from './clubWrite';
import { itemsOf, uncached, useClubQuery } from './reads';
import { walletQuery } from './wallet';

export const usePlans = () => useClubQuery('club', 'listPlans', {}, { select: itemsOf });

/** The free bookings that go if the subscription does not renew. */
export const useBookingsBeyondPlan = (id: string) =>
  useClubQuery('bookings', 'previewPlanEnd', { id }, { ...uncached, select: itemsOf });

export function useUpdateSubscription() {
  const { queryKey } = walletQuery(useClub().id);
  return useClubWrite('updateSubscription', ['wallet'], {
    // Ahead of the refetch, so that the switch does not flick back meanwhile.
    onSuccess: (saved) =>
      queryClient.setQueryData(
        queryKey,
        (wallet) =>
          wallet && {
            ...wallet,
            subscriptions: wallet.subscriptions.map((one) => (one.id === saved.id ? saved : one)),
          },
      ),
  });
}
