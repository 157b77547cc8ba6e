import { describe, expect, test } from 'vitest';
import { encryptionFor } from '../adapters/smtpMailer';
import { networkOf, trustProxies } from '../network';
import { readSettings } from '../settings';

const complete = {
  DATABASE_URL: 'postgres://db.invalid/splitstep',
  JWT_SECRET: 'x'.repeat(32),
  SMTP_URL: 'smtps://user:password@mail.invalid',
  MAIL_FROM: 'Splitstep <hello@splitstep.test>',
  SUPPORT_EMAIL: 'support@splitstep.test',
};

function problemsWith(env) {
  try {
    readSettings(env);
    return [];
  } catch (error) {
    return error.message.split('\n');
  }
}
const wrongSettings = (env) => problemsWith(env).map((problem) => problem.split(' ')[0]);

describe('settings', () => {
  test('listen on loopback by default, and an empty one counts as not set', () => {
    expect(readSettings({ ...complete, HOST: '', PORT: '', TRUST_PROXY: '' })).toMatchObject({
      host: '127.0.0.1',
      port: 3000,
      tls: undefined,
      trustProxy: undefined,
    });
  });

  test('that are required have no default', () => {
    expect(wrongSettings({})).toEqual(Object.keys(complete));
  });

  test('that are wrong are all named at once, and never quoted', () => {
    const env = {
      DATABASE_URL: 'mysql://root:hunter2@db.invalid',
      JWT_SECRET: 'hunter2',
      SMTP_URL: 'hunter2',
      MAIL_FROM: 'hunter2',
      SUPPORT_EMAIL: 'hunter2',
      PORT: '70000',
      TLS_CERT_FILE: `${import.meta.dirname}/hunter2.pem`,
      TLS_KEY_FILE: '',
      TRUST_PROXY: 'hunter2',
      PUSH_GATEWAY_URL: 'hunter2',
    };

    expect(wrongSettings(env)).toEqual(Object.keys(env));
    expect(problemsWith(env).join()).not.toContain('hunter2');
  });

  test('refuse TLS files that hold no certificate', () => {
    const files = { TLS_CERT_FILE: import.meta.filename, TLS_KEY_FILE: import.meta.filename };

    expect(wrongSettings({ ...complete, ...files })).toEqual(['TLS_CERT_FILE']);
  });

  test.each([
    [{ HOST: '0.0.0.0' }, ['HOST']],
    [{ HOST: '::' }, ['HOST']],
    [{ HOST: 'localhost.invalid' }, ['HOST']],
    [{ HOST: '0.0.0.0', TRUST_PROXY: 'false' }, ['HOST']],
    [{ HOST: '0.0.0.0', TRUST_PROXY: '0' }, ['HOST']],
    [{ HOST: '0.0.0.0', TRUST_PROXY: '1' }, []],
    [{ HOST: '::1' }, []],
    [{ HOST: 'localhost' }, []],
  ])('allow plain HTTP only on loopback or behind a proxy: %o', (env, wrong) => {
    expect(wrongSettings({ ...complete, ...env })).toEqual(wrong);
  });
});

test('mail needs TLS unless its server is on loopback', () => {
  const needsTls = (host) => encryptionFor(`smtp://${host}:587`).requireTLS === true;

  expect(['localhost', '127.0.0.1', '[::1]'].filter(needsTls)).toEqual([]);
  expect(['mail.invalid', '127.0.0.1.invalid', '192.0.2.1'].every(needsTls)).toBe(true);
});

describe("a caller's network", () => {
  const from = (remoteAddress, forwarded?, trust?) =>
    networkOf(
      { socket: { remoteAddress }, headers: { 'x-forwarded-for': forwarded } },
      trust && trustProxies(trust),
    );

  test('is an IPv4 address however it is written, or a whole IPv6 /64', () => {
    expect(from('::ffff:192.0.2.1')).toBe(from('192.0.2.1'));
    expect(from('::ffff:192.0.2.2')).not.toBe(from('::ffff:192.0.2.1'));
    expect(from('2001:db8:0:1::1')).toBe(from('2001:DB8:0:1:ffff:1:2:3'));
    expect(from('2001:db8:0:2::1')).not.toBe(from('2001:db8:0:1::1'));
  });

  test('comes from a declared proxy, and never from the caller', () => {
    const forwarded = '198.51.100.9, 203.0.113.7:50123';

    expect(from('192.0.2.1', forwarded)).toBe('192.0.2.1');
    expect(from('192.0.2.1', forwarded, '192.0.2.2')).toBe('192.0.2.1');
    for (const trust of ['1', 'true', '192.0.2.0/24, loopback']) {
      expect(from('192.0.2.1', forwarded, trust)).toBe('203.0.113.7');
    }
  });
});
