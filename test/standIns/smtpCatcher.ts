import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import type { Mail } from '../../server/ports/mailer';

export const signInCodeIn = (mail: Mail) => /^\d{6}\b/.exec(mail.subject)?.[0];

/**
 * A real SMTP server on loopback that records each mail. It awaits `onMail` before replying, and
 * rejects the mail if `onMail` throws.
 */
export async function startSmtpCatcher(onMail?: (mail: Mail) => unknown) {
  const mails: Mail[] = [];
  let isDown = false;

  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onMailFrom: (_address, _session, done) => done(isDown ? new Error('Try again later') : null),
    onData(stream, { envelope }, done) {
      simpleParser(stream)
        .then(async ({ subject = '', text = '' }) => {
          const mail = { to: envelope.rcptTo.map(({ address }) => address).join(), subject, text };
          await onMail?.(mail);
          mails.push(mail);
        })
        .then(() => done(), done);
    },
  });
  // A sender that is killed mid-message is not the catcher's failure.
  server.on('error', () => undefined);
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const mailsTo = (address: string) => mails.filter((mail) => mail.to === address);
  return {
    url: `smtp://127.0.0.1:${(server.server.address() as AddressInfo).port}`,
    mails,
    mailsTo,
    latestCode: (address: string) => mailsTo(address).map(signInCodeIn).findLast(Boolean),
    setDown: (down: boolean) => {
      isDown = down;
    },
    close: () => new Promise<void>((resolve) => server.close(resolve)),
  };
}
