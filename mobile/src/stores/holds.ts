import type { Checkout } from '@splitstep/shared/api/types';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { storedAs } from './deviceStorage';
import { onSignOut } from './session';

export type Hold = Pick<Checkout, 'id' | 'clubId'>;

interface HoldsState {
  /** The checkouts that this device opened and has not yet paid or released. */
  holds: Hold[];
}

export const useHolds = create<HoldsState>()(
  persist((): HoldsState => ({ holds: [] }), storedAs('holds')),
);

/** The holds of the open pay sheets. Not persisted, so a restart abandons every stored hold. */
const activeHoldIds = new Set<string>();

const listOtherHolds = (id: string) => useHolds.getState().holds.filter((hold) => hold.id !== id);

export function addHold({ id, clubId }: Hold) {
  activeHoldIds.add(id);
  useHolds.setState({ holds: [...listOtherHolds(id), { id, clubId }] });
}

export function markHoldAbandoned({ id }: Hold) {
  activeHoldIds.delete(id);
}

export function removeHold({ id }: Hold) {
  activeHoldIds.delete(id);
  useHolds.setState({ holds: listOtherHolds(id) });
}

export const listAbandonedHolds = (): Hold[] =>
  useHolds.getState().holds.filter(({ id }) => !activeHoldIds.has(id));

onSignOut(() => void useHolds.setState({ holds: [] }));
