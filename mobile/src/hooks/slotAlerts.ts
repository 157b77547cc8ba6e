import { useClubWrite } from './clubWrite';
import { useNow } from './now';
import { useClubQuery } from './reads';

export function useSlotAlerts() {
  const now = useNow();
  return useClubQuery(
    'slotAlerts',
    'listSlotAlerts',
    {},
    { select: ({ items }) => items.filter(({ end }) => end > now) },
  );
}

export const useCreateSlotAlert = () =>
  useClubWrite('createSlotAlert', ['slotAlerts'], { handles: ['too_many_alerts'] });

export const useRemoveSlotAlert = () => useClubWrite('removeSlotAlert', ['slotAlerts']);
