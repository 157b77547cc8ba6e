import type { User } from '@splitstep/shared/api/types';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { storedAs } from './deviceStorage';

interface Session {
  user: User | null;
  activeClubId: string | null;
}

const signedOut: Session = { user: null, activeClubId: null };

export const useSession = create<Session>()(persist(() => signedOut, storedAs('session')));

export function beginSession(user: User) {
  useSession.setState({ user, activeClubId: null });
}

export function endSession() {
  useSession.setState(signedOut);
}

/** Ignores a reply that arrives after its player has signed out. */
export function updateUser(user: User) {
  if (useSession.getState().user?.id === user.id) useSession.setState({ user });
}

export function switchClub(activeClubId: string) {
  useSession.setState({ activeClubId });
}

/** Whatever keeps a player's data on the phone wipes it here. */
export const onSignOut = (wipe: () => void) =>
  useSession.subscribe((session, previous) => {
    if (previous.user && !session.user) wipe();
  });
