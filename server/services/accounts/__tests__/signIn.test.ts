import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { backendForFile } from '../../../../test/support/backendForFile';
import { call, outcomes } from '../../../../test/support/client';
import { verifyCode } from '../signIn';

const backend = await backendForFile();

const newAddress = () => `${randomUUID()}@players.test`;
const verify = (email, code) => call(backend.url, 'verifyCode', { email, code });
const verifyFrom = (network, email, code) =>
  verifyCode({ ...backend.context(), network: () => network }, { email, code });

async function requestCode(email, language?) {
  await call(backend.url, 'requestCode', { email, language });
  return backend.smtp.latestCode(email.trim().toLowerCase());
}

describe('a sign-in code', () => {
  test('comes by mail and opens one account, whatever the case or spacing of the address', async () => {
    const first = await verify('ana@players.test', await requestCode(' Ana@Players.TEST '));
    const second = await verify('ANA@players.test ', await requestCode('ana@players.test'));

    expect(first.user).toMatchObject({ email: 'ana@players.test', name: '' });
    expect(await call(backend.url, 'getMe', {}, { token: second.accessToken })).toEqual(first.user);
  });

  test('is mailed in the language asked for, and stored only as a hash', async () => {
    const email = newAddress();
    const code = await requestCode(email, 'es');

    expect(backend.smtp.mailsTo(email)[0].subject).toBe(`${code} es tu código de Splitstep`);
    const stored = await backend.db
      .selectFrom('signInCodes')
      .select('codeHash')
      .where('email', '=', email)
      .execute();
    expect(stored).toEqual([{ codeHash: expect.not.stringContaining(code) }]);
  });

  test('gets the same replies whether or not the account exists', async () => {
    const registeredEmail = newAddress();
    await verify(registeredEmail, await requestCode(registeredEmail));
    const getReplies = async (email) => ({
      request: await call(backend.url, 'requestCode', { email }),
      wrongCode: await verify(email, 'wrong').catch(({ status, message }) => ({ status, message })),
    });

    expect(await getReplies(registeredEmail)).toEqual(await getReplies(newAddress()));
  });

  test('lasts 10 minutes', async () => {
    const [early, late] = [newAddress(), newAddress()];
    const codes = [await requestCode(early), await requestCode(late)];

    backend.clock.advance({ minutes: 9, seconds: 59 });
    expect((await verify(early, codes[0])).user.email).toBe(early);
    backend.clock.advance({ seconds: 1 });
    await expect(verify(late, codes[1])).rejects.toMatchObject({ message: 'Code not valid' });
  });

  test('survives two resends, and one success ends them all', async () => {
    const email = newAddress();
    const codes = [];
    for (let sent = 0; sent < 4; sent += 1) codes.push(await requestCode(email));

    expect(await outcomes([verify(email, codes[0])])).toEqual(['code_not_valid']);
    expect(await outcomes([verify(email, codes[1]), verify(email, codes[1])])).toEqual([
      'code_not_valid',
      'ok',
    ]);
    expect(await outcomes([verify(email, codes[3])])).toEqual(['code_not_valid']);
  });

  test('opens no other address', async () => {
    const [mine, theirs] = [newAddress(), newAddress()];
    await requestCode(theirs);

    await expect(verify(theirs, await requestCode(mine))).rejects.toMatchObject({
      code: 'code_not_valid',
    });
  });

  test('is not sent to a list of addresses', async () => {
    for (const email of [
      'a@players.test,b@players.test',
      'a@players.test\r\nBcc: b@players.test',
    ]) {
      await expect(requestCode(email)).rejects.toMatchObject({ status: 400 });
    }
  });

  test('that cannot be mailed is reported, so that the player can retry', async () => {
    const email = newAddress();
    backend.smtp.setDown(true);

    for (let tries = 0; tries < 5; tries += 1) {
      await expect(requestCode(email)).rejects.toMatchObject({ status: 503 });
    }
    backend.smtp.setDown(false);

    expect((await verify(email, await requestCode(email))).user.email).toBe(email);
  });
});

describe('limits', () => {
  test('5 wrong tries shut out that network, on every server, and no other network', async () => {
    const email = newAddress();
    const code = await requestCode(email);
    const urls = [backend.url, (await backend.addServer()).url];

    const tries = Array.from({ length: 8 }, (_, at) =>
      call(urls[at % 2], 'verifyCode', { email, code: 'wrong' }),
    );

    expect(await outcomes(tries)).toEqual([
      ...Array(5).fill('code_not_valid'),
      ...Array(3).fill('rate_limited'),
    ]);
    await expect(verify(email, code)).rejects.toMatchObject({ status: 429 });
    expect((await verifyFrom('another network', email, code)).user.email).toBe(email);
  });

  test('wrong tries from many networks stop at 30 for the address', async () => {
    const email = newAddress();
    const tries = Array.from({ length: 31 }, (_, at) =>
      verifyFrom(`network ${at}`, email, 'wrong'),
    );

    expect(await outcomes(tries)).toEqual([...Array(30).fill('code_not_valid'), 'rate_limited']);
  });

  test('an address is mailed 5 codes at most', async () => {
    const email = newAddress();
    const requests = Array.from({ length: 6 }, () => requestCode(email));

    expect(await outcomes(requests)).toEqual([...Array(5).fill('ok'), 'rate_limited']);
    expect(backend.smtp.mailsTo(email)).toHaveLength(5);
  });
});
