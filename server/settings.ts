import { readFileSync } from 'node:fs';
import { createSecureContext } from 'node:tls';
import { EMAIL_PATTERN } from '@splitstep/shared/api/values';
import { isLoopback, trustProxies } from './network';

const MIN_SECRET_LENGTH = 32;

/** Its message names every setting that is wrong, one a line. */
export class SettingsError extends Error {}

/** A parser that keeps the text as it is, if it passes. */
const textThat = (passes: (text: string) => boolean) => (text: string) => {
  if (!passes(text)) throw new RangeError();
  return text;
};

const urlLike = (start: RegExp) => textThat((text) => start.test(text) && URL.canParse(text));
const secret = textThat((text) => text.length >= MIN_SECRET_LENGTH);
const address = textThat((text) => EMAIL_PATTERN.test(text));
const sender = textThat((text) => EMAIL_PATTERN.test(/^[^<>\n]*<(.+)>$/.exec(text)?.[1] ?? text));
const portNumber = textThat((text) => /^\d+$/.test(text) && Number(text) <= 65_535);
const file = (path: string) => readFileSync(path, 'utf8');

export function readSettings(env: Record<string, string | undefined>) {
  const problems: string[] = [];

  // A problem never quotes the value, which may hold a password.
  function optional<Value>(name: string, expected: string, parse: (text: string) => Value) {
    const text = env[name];
    try {
      return text ? parse(text) : undefined;
    } catch {
      problems.push(`${name} must be ${expected}.`);
      return undefined;
    }
  }

  function required(name: string, expected: string, parse: (text: string) => string): string {
    if (!env[name]) problems.push(`${name} is not set. It must be ${expected}.`);
    return optional(name, expected, parse) ?? '';
  }

  function readTls() {
    if (!env.TLS_CERT_FILE && !env.TLS_KEY_FILE) return undefined;
    const cert = required('TLS_CERT_FILE', 'a readable file with a PEM certificate chain', file);
    const key = required('TLS_KEY_FILE', 'a readable file with a PEM private key', file);
    if (problems.some((problem) => problem.startsWith('TLS_'))) return { cert, key };
    try {
      // As buffers, since an empty string would pass for no certificate at all.
      createSecureContext({ cert: Buffer.from(cert), key: Buffer.from(key) });
    } catch {
      problems.push('TLS_CERT_FILE and TLS_KEY_FILE must hold a PEM certificate and its own key.');
    }
    return { cert, key };
  }

  const settings = {
    databaseUrl: required('DATABASE_URL', 'a postgres:// address', urlLike(/^postgres(ql)?:\/\//)),
    jwtSecret: required(
      'JWT_SECRET',
      `at least ${MIN_SECRET_LENGTH} random characters, as from "openssl rand -hex 32"`,
      secret,
    ),
    smtpUrl: required('SMTP_URL', 'an smtp:// or smtps:// address', urlLike(/^smtps?:\/\/[^/?]/)),
    mailFrom: required('MAIL_FROM', 'an e-mail address, alone or as "Name <address>"', sender),
    supportEmail: required('SUPPORT_EMAIL', 'an e-mail address', address),
    host: env.HOST || '127.0.0.1',
    port: Number(optional('PORT', 'a number from 0 to 65535', portNumber) ?? 3000),
    tls: readTls(),
    trustProxy: optional(
      'TRUST_PROXY',
      'the number of proxies in front, or their addresses and subnets with commas between',
      trustProxies,
    ),
    pushGatewayUrl: optional(
      'PUSH_GATEWAY_URL',
      'an http:// or https:// address',
      urlLike(/^https?:\/\//),
    ),
  };

  if (!isLoopback(settings.host) && !settings.tls && !settings.trustProxy) {
    problems.push(
      'HOST is not loopback, so plain HTTP is refused. Set TLS_CERT_FILE and TLS_KEY_FILE, or TRUST_PROXY if a proxy in front serves TLS.',
    );
  }
  if (problems.length > 0) throw new SettingsError(problems.join('\n'));
  return settings;
}
