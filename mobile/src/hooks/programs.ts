import type { Checkout } from '@splitstep/shared/api/types';
import { useClub } from './clubs';
import { useClubWrite } from './clubWrite';
import { callClub, itemsOf, uncached, useClubQuery } from './reads';

export const usePrograms = () => useClubQuery('programs', 'listPrograms', {}, { select: itemsOf });

export const useProgram = (id: string) => useClubQuery('programs', 'getProgram', { id });

export const useStandings = (programId: string) =>
  useClubQuery('standings', 'listStandings', { id: programId }, { select: itemsOf });

/**
 * Returns `reserve` for the pay sheet. It accepts the offer `offerId` if given, and otherwise holds
 * a place. It resolves to undefined if the program is full and the player was waitlisted instead.
 */
export function useReserveEnrollment(programId: string, offerId: string | undefined) {
  const clubId = useClub().id;
  return async (): Promise<Checkout | undefined> => {
    const { checkout } = offerId
      ? await callClub(clubId, 'acceptOffer', { id: offerId })
      : await callClub(clubId, 'enroll', { id: programId });
    return checkout;
  };
}

export const useJoinWaitlist = () => useClubWrite('enroll', ['programs']);

export const useWithdrawalPreview = (enrollmentId: string, { enabled }: { enabled: boolean }) =>
  useClubQuery('programs', 'previewWithdrawal', { id: enrollmentId }, { ...uncached, enabled });

export const useWithdraw = () =>
  useClubWrite('withdraw', ['programs', 'wallet'], { handles: ['refund_changed'] });
