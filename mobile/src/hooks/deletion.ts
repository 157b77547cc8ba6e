import type { DeletionEffect } from '@splitstep/shared/api/types';
import { queryOptions, useQuery } from '@tanstack/react-query';
import { api } from '../api/client';
import { queryClient } from '../api/queryClient';
import { updateUser } from '../stores/session';
import { loadMyClubs, signOut } from './account';
import { uncached } from './reads';
import { useWrite } from './write';

const fetchDeletionEffects = async () => (await api('previewDeletion', {})).items;

const deletionPreviewQuery = queryOptions({
  queryKey: ['deletionPreview'],
  queryFn: fetchDeletionEffects,
  ...uncached,
});

export const useDeletionPreview = () => useQuery(deletionPreviewQuery);

/** Sends the request only if `displayedEffects` is still current, because refunds fall over time. */
async function requestDeletion(displayedEffects: DeletionEffect[]) {
  const currentEffects = await fetchDeletionEffects();
  if (JSON.stringify(currentEffects) !== JSON.stringify(displayedEffects)) {
    queryClient.setQueryData(deletionPreviewQuery.queryKey, currentEffects);
    return 'previewChanged';
  }
  await api('requestDeletion', {});
  await signOut();
  return 'requested';
}

export const useRequestDeletion = () => useWrite(requestDeletion);

async function withdrawDeletion() {
  const user = await api('withdrawDeletion', {});
  await loadMyClubs(user);
  updateUser(user);
}

export const useWithdrawDeletion = () => useWrite(withdrawDeletion);
