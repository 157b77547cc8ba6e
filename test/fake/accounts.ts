import { refuse } from '@splitstep/shared/api/errors';
import { CODE_LENGTH, liveCloseCodes } from '@splitstep/shared/api/values';
import { addMinutes } from '@splitstep/shared/utils/instant';
import { isMember } from './clubs';
import { filterRecords, findRecord, generateId, insertRecord, requireRecord } from './records';
import { closeSockets } from './sockets';

const ACCESS_TOKEN_MINUTES = 15;
const SIGN_IN_CODE_MINUTES = 10;

export const insertUser = ({ store, now }, fields) =>
  insertRecord(store.users, {
    name: '',
    phone: null,
    language: 'en',
    createdAt: now,
    deletionRequestedAt: null,
    preferences: { reminders: true, waitlist: true, offers: true },
    ...fields,
  });

export const insertSession = ({ store }, userId: string) =>
  insertRecord(store.sessions, { userId, deviceToken: null, devicePlatform: null });

export function issueTokens({ store, now }, session) {
  const expiresAt = addMinutes(now, ACCESS_TOKEN_MINUTES);
  const accessToken = insertRecord(store.accessTokens, { session, expiresAt }).id;
  session.refreshToken = generateId();
  return { accessToken, refreshToken: session.refreshToken };
}

export function endSessions(ctx, filter) {
  const sessions = filterRecords(ctx.store.sessions, filter);
  ctx.store.sessions = ctx.store.sessions.filter((session) => !sessions.includes(session));
  for (const { id } of sessions)
    closeSockets(ctx, { sessionId: id }, liveCloseCodes.unauthenticated);
}

/** Returns `ctx` with the caller's `session`, `user` and `userId`, and `club` if `clubId` is set. */
export function authorizeCaller(ctx, accessToken?: string, clubId?: string) {
  const { session, expiresAt } = findRecord(ctx.store.accessTokens, { id: accessToken }) ?? {};
  if (!ctx.store.sessions.includes(session) || expiresAt <= ctx.now) refuse('unauthenticated');
  const user = requireRecord(ctx.store.users, { id: session.userId });
  const caller = { ...ctx, session, user, userId: user.id };
  if (!clubId) return caller;

  if (user.deletionRequestedAt) refuse('deletion_requested');
  const club = findRecord(ctx.store.clubs, { id: clubId });
  return club && isMember(club, user.id) ? { ...caller, club } : refuse('not_a_member');
}

export const accountHandlers = {
  requestCode({ store, now }, { email }) {
    const code = generateId().slice(-CODE_LENGTH);
    store.signInCodes.push({ email, code, expiresAt: addMinutes(now, SIGN_IN_CODE_MINUTES) });
    return {};
  },

  verifyCode(ctx, { email, code, language = 'en' }) {
    const { store, now } = ctx;
    const signInCode = findRecord(store.signInCodes, { email, code });
    if (!signInCode || signInCode.expiresAt <= now) refuse('code_not_valid');
    store.signInCodes = store.signInCodes.filter((other) => other.email !== email);
    const user = findRecord(store.users, { email }) ?? insertUser(ctx, { email, language });
    return { ...issueTokens(ctx, insertSession(ctx, user.id)), user };
  },

  refreshTokens: (ctx, { refreshToken }) =>
    issueTokens(ctx, findRecord(ctx.store.sessions, { refreshToken }) ?? refuse('unauthenticated')),

  signOut(ctx, { refreshToken }) {
    endSessions(ctx, { refreshToken });
    return {};
  },

  getMe: ({ user }) => user,
  updateMe: ({ user }, changes) => Object.assign(user, changes),
};
