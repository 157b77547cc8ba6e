import { expect, test } from 'vitest';
import { backendForFile } from '../../../../test/support/backendForFile';
import { call, outcomes } from '../../../../test/support/client';
import { createPlayer, signInDevice } from '../../../../test/support/player';

const backend = await backendForFile();

const refresh = ({ refreshToken }) => call(backend.url, 'refreshTokens', { refreshToken });
const getMe = ({ accessToken }) => call(backend.url, 'getMe', {}, { token: accessToken });

test('an access token lasts 15 minutes, and a refresh replaces both tokens', async () => {
  const { id, tokens } = await createPlayer(backend);
  backend.clock.advance({ minutes: 15 });

  await expect(getMe(tokens)).rejects.toMatchObject({ status: 401 });
  const renewed = await refresh(tokens);

  expect(renewed.refreshToken).not.toBe(tokens.refreshToken);
  expect((await getMe(renewed)).id).toBe(id);
  const stored = await backend.db.selectFrom('refreshTokens').selectAll().execute();
  expect(JSON.stringify(stored)).not.toContain(renewed.refreshToken);
});

test.each([{ seconds: 5 }, { days: 3 }])(
  'a refresh whose reply was lost can be repeated after %o',
  async (wait) => {
    const { id, tokens } = await createPlayer(backend);
    await refresh(tokens);
    backend.clock.advance(wait);

    const renewed = await refresh(await refresh(tokens));

    expect((await getMe(renewed)).id).toBe(id);
  },
);

test('reusing a refresh token once its successor has arrived signs out that device alone', async () => {
  const { id, tokens } = await createPlayer(backend);
  const otherPhone = await signInDevice(backend, id);
  const renewed = await refresh(tokens);
  await getMe(renewed);
  backend.clock.advance({ minutes: 2 });

  await expect(refresh(tokens)).rejects.toMatchObject({ status: 401 });

  expect(await outcomes([getMe(renewed), refresh(renewed)])).toEqual([
    'unauthenticated',
    'unauthenticated',
  ]);
  expect((await otherPhone.call('getMe')).id).toBe(id);
});

test('signing out ends both tokens at once', async () => {
  const { tokens } = await createPlayer(backend);

  await call(backend.url, 'signOut', tokens);

  expect(await outcomes([getMe(tokens), refresh(tokens)])).toEqual([
    'unauthenticated',
    'unauthenticated',
  ]);
});

test('a profile changes field by field, and a bad one changes nothing', async () => {
  const player = await createPlayer(backend);

  await player.call('updateMe', { name: ' Inés Ruiz ', phone: '+34 600 123 456' });
  await player.call('updateMe', { language: 'es' });
  await expect(player.call('updateMe', { name: 'Other', phone: 'call me' })).rejects.toMatchObject({
    details: { field: 'phone' },
  });

  expect(await player.call('updateMe', {})).toMatchObject({
    name: 'Inés Ruiz',
    phone: '+34 600 123 456',
    language: 'es',
  });
});
