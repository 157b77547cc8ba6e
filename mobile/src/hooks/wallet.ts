import { useQuery } from '@tanstack/react-query';
import { useClub } from './clubs';
import { clubQuery, useClubPages } from './reads';

export const walletQuery = (clubId: string) => clubQuery(clubId, 'wallet', 'getWallet', {});

export const useWallet = () => useQuery(walletQuery(useClub().id));

export const useCreditEntries = () => useClubPages('wallet', 'listCreditEntries', {});

export const usePayments = () => useClubPages('wallet', 'listPayments', {});
