import { execFile, spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';
import { connect } from '../../server/database/connection';
import { startSmtpCatcher } from '../standIns/smtpCatcher';
import { createScratchDatabase } from '../support/scratchDatabase';

const SERVER_ENTRY = 'server/dist/index.js';
// Shared by all deployments, so that access tokens stay valid on a restored database.
const JWT_SECRET = randomBytes(32).toString('hex');

export const runCommand = promisify(execFile);

async function createCertificate(directory: string) {
  const [certFile, keyFile] = [join(directory, 'cert.pem'), join(directory, 'key.pem')];
  const options =
    '-x509 -newkey rsa:2048 -nodes -subj /CN=test -addext subjectAltName=IP:127.0.0.1';
  await runCommand('openssl', ['req', ...options.split(' '), '-out', certFile, '-keyout', keyFile]);
  return { certFile, keyFile };
}

/** Prepares what docs/deploying.md requires: an empty database, SMTP, a certificate and settings. */
export async function createDeployment() {
  const directory = await mkdtemp(join(tmpdir(), 'splitstep-'));
  const database = await createScratchDatabase();
  const smtp = await startSmtpCatcher();
  const { certFile, keyFile } = await createCertificate(directory);
  const { db, pool } = connect(database.url);
  const settings = {
    DATABASE_URL: database.url,
    JWT_SECRET,
    SMTP_URL: smtp.url,
    MAIL_FROM: 'Splitstep <hello@splitstep.test>',
    SUPPORT_EMAIL: 'support@splitstep.test',
    HOST: '127.0.0.1',
    PORT: '0',
    TLS_CERT_FILE: certFile,
    TLS_KEY_FILE: keyFile,
    TRUST_PROXY: '',
    PUSH_GATEWAY_URL: '',
  };
  const serverProcesses = [];

  /** Resolves once the built server listens. Rejects with its output if it exits first. */
  async function startServer(overrides = {}) {
    const env = { ...process.env, ...settings, ...overrides };
    const child = spawn(process.execPath, [SERVER_ENTRY], { env });
    serverProcesses.push(child);
    const logLines: string[] = [];
    const exitCode = once(child, 'close').then(([code]) => code);
    const port = await new Promise((resolve, reject) => {
      child.stderr.on('data', (chunk) => logLines.push(String(chunk)));
      createInterface(child.stdout).on('line', (line) => {
        logLines.push(line);
        const entry = JSON.parse(line);
        if (entry.msg === 'listening') resolve(entry.port);
      });
      exitCode.then((code) => reject(new Error(`Exit code ${code}\n${logLines.join('\n')}`)));
    });
    return {
      url: `https://127.0.0.1:${port}`,
      certificate: await readFile(certFile),
      logLines,
      exitCode,
      sendSigterm: () => child.kill('SIGTERM'),
    };
  }

  /** Returns the command's standard output. Rejects on a non-zero exit code. */
  async function runClubCommand(...args: string[]): Promise<string> {
    const env = { ...process.env, DATABASE_URL: database.url };
    return (await runCommand('npm', ['run', '--silent', 'club', '--', ...args], { env })).stdout;
  }

  async function destroy() {
    for (const child of serverProcesses) child.kill('SIGKILL');
    await Promise.all([pool.end(), smtp.close(), rm(directory, { recursive: true })]);
    await database.drop();
  }

  return { directory, databaseUrl: database.url, db, smtp, startServer, runClubCommand, destroy };
}
