import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useClub } from './clubs';
import { clubPages, clubQuery, useClubPages } from './reads';

export const walletQuery = (clubId: string) => clubQuery(clubId, 'wallet', 'getWallet', {});

export const useWallet = () => useQuery(walletQuery(useClub().id));

export const creditEntriesQuery = (clubId: string) =>
  clubPages(clubId, 'wallet', 'listCreditEntries', {});

export const useCreditEntries = () => useInfiniteQuery(creditEntriesQuery(useClub().id));

export const usePayments = () => useClubPages('wallet', 'listPayments', {});
