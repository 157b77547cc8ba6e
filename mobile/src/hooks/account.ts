import type { Request, User } from '@splitstep/shared/api/types';
import { noop, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { api, credentials } from '../api/client';
import { myKey, queryClient } from '../api/queryClient';
import { phoneLanguage } from '../i18n';
import { beginSession, endSession, updateUser, useSession } from '../stores/session';
import { myClubsQuery, useActiveClub } from './clubs';
import { useIsInTouch } from './connection';
import { useLastKnown } from './lastKnown';
import { useWrite } from './write';

/** The signed-in player, on a screen that is only reached with one. */
export function useMe(): User {
  const user = useSession((session) => session.user);
  return useLastKnown(user, 'a signed-in player');
}

/** How far the player has come, which decides the routes that are open. */
export function useStage() {
  const user = useSession((session) => session.user);
  const club = useActiveClub();
  if (!user) return 'signedOut';
  if (user.deletionRequestedAt) return 'deletionRequested';
  if (!user.name) return 'needsName';
  return club ? 'inClub' : 'needsClub';
}

/** Awaited before the first screen is chosen, so that a member never passes the club picker. */
export async function loadMyClubs(user: User) {
  if (user.deletionRequestedAt) return;
  await queryClient
    .query({ ...myClubsQuery, staleTime: 'static', networkMode: 'always', retry: false })
    .catch(noop);
}

export const useRequestCode = () =>
  useWrite(({ email }: { email: string }) =>
    api('requestCode', { email, language: phoneLanguage() }),
  );

async function signIn({ email, code }: { email: string; code: string }) {
  const { user, ...tokens } = await api('verifyCode', { email, code, language: phoneLanguage() });
  // The last player's pushes must stop before this one holds the phone.
  await credentials().revokeRetired();
  await credentials().adopt(tokens);
  await loadMyClubs(user);
  beginSession(user);
  return user;
}

export const useVerifyCode = () => useWrite(signIn, { handles: ['code_not_valid'] });

/** Takes effect on the phone at once, even offline. The server is told as soon as it can be. */
export async function signOut() {
  endSession();
  await credentials().retire();
  await credentials().revokeRetired();
}

export const useUpdateMe = () =>
  useWrite((request: Request<'updateMe'>) => api('updateMe', request), { onSuccess: updateUser });

/** Picks up profile changes from other devices, and delivers sign-outs that were made offline. */
export function useAccountSync() {
  useQuery({
    queryKey: myKey('profile'),
    enabled: useSession(({ user }) => user !== null),
    async queryFn() {
      const before = useSession.getState().user;
      const user = await api('getMe', {});
      // An edit saved meanwhile is newer than this reply.
      if (useSession.getState().user === before) updateUser(user);
      return user;
    },
  });

  const isInTouch = useIsInTouch();
  useEffect(() => {
    if (isInTouch) void credentials().revokeRetired();
  }, [isInTouch]);
}
