import type { Checkout } from '@splitstep/shared/api/types';
import { useClub } from './clubs';
import { callClub, type ClubInput } from './reads';

type Sale = 'createTopUp' | 'buyPack' | 'subscribe' | 'renewSubscription';

/** Opens a checkout at the active club, for the pay sheet's `reserve`. */
export function useReserve<N extends Sale>(name: N) {
  const clubId = useClub().id;
  return async (input: ClubInput<N>): Promise<Checkout> =>
    (await callClub(clubId, name, input)).checkout;
}
