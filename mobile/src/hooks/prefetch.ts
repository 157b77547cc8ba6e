import { noop } from '@tanstack/react-query';
import { useEffect } from 'react';
import { queryClient } from '../api/queryClient';
import { upcomingBookingsQuery } from './bookings';
import { useMyClubs } from './clubs';
import { useIsInTouch } from './connection';
import { walletQuery } from './wallet';

/** Keeps every joined club's bookings and wallet at hand, for a switch and for reading offline. */
export function usePrefetchClubs() {
  const { data: clubs } = useMyClubs();
  const isInTouch = useIsInTouch();

  useEffect(() => {
    if (!isInTouch) return;
    for (const { id } of clubs ?? []) {
      queryClient.query(walletQuery(id)).catch(noop);
      queryClient.infiniteQuery(upcomingBookingsQuery(id)).catch(noop);
    }
  }, [clubs, isInTouch]);
}
