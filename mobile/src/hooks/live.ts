import type { LiveEvent, SlotChange } from '@splitstep/shared/api/types';
import { useEffect } from 'react';
import { create } from 'zustand';
import { openLiveChannel } from '../api/liveChannel';
import { myKey, refetch, refetchTopics } from '../api/queryClient';
import { useActiveClub } from './clubs';
import { useIsInTouch } from './connection';
import { useServices } from './services';

type SlotListener = (clubId: string, changes: SlotChange[]) => void;

const slotListeners = new Set<SlotListener>();

/**
 * Hears each slot that is taken or freed, on any day, so that cached grids can be patched. While
 * nobody listens they are marked out of date instead. Returns a function that stops listening.
 */
export function onSlotChanges(listener: SlotListener): () => void {
  slotListeners.add(listener);
  return () => slotListeners.delete(listener);
}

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
      if (slotListeners.size === 0) refetchTopics(event.clubId, ['availability']);
      return slotListeners.forEach((listener) => listener(event.clubId, event.changes));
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
