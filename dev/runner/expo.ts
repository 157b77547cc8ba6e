import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';
import type { DevSettings } from './settings';
import { SetupError } from './setupError';

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');
const POLL_INTERVAL_MS = 250;

async function isMetroReady(port: number): Promise<boolean> {
  try {
    return (await fetch(`http://127.0.0.1:${port}/status`)).ok;
  } catch {
    return false;
  }
}

/** Serves dev/preview to a browser and, with --lan, to phones. */
export function startExpo({ isLan, app, api, page }: DevSettings) {
  const args = ['start', '--port', String(app.port), isLan ? '--lan' : '--localhost'];
  const child = spawn(process.execPath, [EXPO_CLI_PATH, ...args], {
    cwd: join(import.meta.dirname, '..'),
    // With a TTY as stdout, Expo starts its interactive UI, which hides the sign-in codes.
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      EXPO_PUBLIC_API_URL: api.url,
      EXPO_PUBLIC_PROCESSOR_URL: `${page.url}/processor`,
    },
  });
  child.stdout.pipe(process.stdout);
  const exited = once(child, 'exit');

  return {
    async waitUntilReady() {
      while (!(await isMetroReady(app.port))) await delay(POLL_INTERVAL_MS);
    },
    unexpectedExit: exited.then(() => {
      throw new SetupError('Expo exited: fix the error that it printed above, and start again.');
    }),
    stop: async () => {
      child.kill();
      await exited;
    },
  };
}
