import { useNavigationState, useRoute } from 'expo-router/react-navigation';
import { useState, type ReactNode } from 'react';
import { useClub } from '../../hooks/clubs';

/** A club switch unmounts a hidden tab until it is selected, so that only one tab renders. */
export function TabScene({ children }: { children: ReactNode }) {
  const { key } = useRoute();
  const isSelected = useNavigationState(({ routes, index }) => routes[index]?.key === key);
  const clubId = useClub().id;
  const [mountedClubId, setMountedClubId] = useState<string | null>(clubId);
  const isMounted = isSelected || mountedClubId === clubId;
  const nextClubId = isMounted ? clubId : null;
  if (nextClubId !== mountedClubId) setMountedClubId(nextClubId);
  return isMounted ? children : null;
}
