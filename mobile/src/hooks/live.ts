import type { LiveEvent } from '@splitstep/shared/api/types';
import { useEffect } from 'react';
import { create } from 'zustand';
import { openLiveChannel } from '../api/liveChannel';
import { myKey, refetch, refetchTopics } from '../api/queryClient';
import { patchCachedGrids } from './availability';
import { useActiveClub } from './clubs';
import { useIsInTouch } from './connection';
import { useServices } from './services';

/** `connecting` is the quiet moment after a start, a club switch or a return to the app. */
export const useLiveStatus = create<'connecting' | 'live' | 'reconnecting'>(() => 'connecting');

function applyEvent(clubId: string, event: LiveEvent) {
  switch (event.type) {
    case 'ready':
      useLiveStatus.setState('live');
      return refetchTopics(clubId, ['club', 'notifications']);
    case 'changed':
      return refetchTopics(event.clubId, event.topics);
    case 'slots':
      return patchCachedGrids(event.clubId, event.changes);
  }
}

/** Follows the active club. A socket may die unnoticed in the background, so none is kept there. */
export function useLiveChannel() {
  const { apiUrl } = useServices();
  const clubId = useActiveClub()?.id;
  const isInTouch = useIsInTouch();

  useEffect(() => {
    if (!clubId || !isInTouch) return;
    const close = openLiveChannel({
      apiUrl,
      clubId,
      onEvent: (event) => applyEvent(clubId, event),
      onDrop: () => useLiveStatus.setState('reconnecting'),
      onNotAMember: () => void refetch(myKey('clubs')),
    });
    return () => {
      close();
      useLiveStatus.setState('connecting');
    };
  }, [apiUrl, clubId, isInTouch]);
}
