import { DURATIONS, SPORTS } from '@splitstep/shared/api/values';
import { toInstant } from '@splitstep/shared/utils/instant';
import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import type { SlotSelection } from '../../features/slotSheet/useSlotOffers';

type SlotLink = Partial<Record<'sport' | 'courtId' | 'start' | 'minutes', string>>;

const EMPTY_PARAMS = { sport: undefined, courtId: undefined, start: undefined, minutes: undefined };

function parseSlotLink(link: SlotLink): SlotSelection | undefined {
  const sport = SPORTS.find((known) => known === link.sport);
  const timestamp = Date.parse(link.start ?? '');
  if (!sport || !link.courtId || Number.isNaN(timestamp)) return undefined;
  const minutes = DURATIONS.find((offered) => offered === Number(link.minutes));
  return { type: 'court', sport, courtId: link.courtId, start: toInstant(timestamp), minutes };
}

/** Calls `onLink` once for `/book?sport=&courtId=&start=&minutes=`. Invalid params are ignored. */
export function useSlotLink(onLink: (selection: SlotSelection) => void) {
  const { sport, courtId, start, minutes } = useLocalSearchParams<SlotLink>();
  const navigation = useNavigation<{ setParams: (link: SlotLink) => void }>();
  const handleLink = useEffectEvent(onLink);

  useEffect(() => {
    const selection = parseSlotLink({ sport, courtId, start, minutes });
    if (!selection) return;
    handleLink(selection);
    navigation.setParams(EMPTY_PARAMS);
  }, [sport, courtId, start, minutes, navigation]);
}
