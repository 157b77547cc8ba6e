import { createTransport } from 'nodemailer';
import { isLoopback } from '../network';
import type { Mailer } from '../ports/mailer';

// A player is waiting on a sign-in mail, and nodemailer's own timeouts run to minutes.
const TIMEOUT_MS = 10_000;

/** Mail that leaves this machine is encrypted or not sent. A local relay needs no certificate. */
export const encryptionFor = (smtpUrl: string) =>
  isLoopback(new URL(smtpUrl).hostname) ? { ignoreTLS: true } : { requireTLS: true };

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    ...encryptionFor(smtpUrl),
    dnsTimeout: TIMEOUT_MS,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return {
    async send({ to, subject, text }) {
      await transport.sendMail({ from, to: { name: '', address: to }, subject, text });
    },
  };
}
