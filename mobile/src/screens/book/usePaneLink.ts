import type { BookingType, Sport } from '@splitstep/shared/api/types';
import { BOOKING_TYPES, SPORTS } from '@splitstep/shared/api/values';
import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

type PaneLink = Partial<Record<'type' | 'sport', string>>;

/** Calls `onLink` once for `/book?type=&sport=`. `sport` is optional. */
export function usePaneLink(onLink: (pane: { type: BookingType; sport?: Sport }) => void) {
  const link = useLocalSearchParams<PaneLink>();
  const navigation = useNavigation<{ setParams: (link: PaneLink) => void }>();
  const handleLink = useEffectEvent(onLink);
  const type = BOOKING_TYPES.find((known) => known === link.type);
  const sport = SPORTS.find((known) => known === link.sport);

  useEffect(() => {
    if (!type) return;
    handleLink({ type, sport });
    navigation.setParams({ type: undefined, sport: undefined });
  }, [type, sport, navigation]);
}
