import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

export const ROOT_DIRECTORY = join(import.meta.dirname, '../..');
export const MOBILE_DIRECTORY = join(ROOT_DIRECTORY, 'mobile');

/** Runs the Expo CLI and returns its stdout. Throws with its stderr if it fails. */
export function runExpo(args: string[], { cwd = MOBILE_DIRECTORY, env = {} } = {}): string {
  return execFileSync('npx', ['expo', ...args], {
    cwd,
    encoding: 'utf8',
    stdio: 'pipe',
    env: {
      ...process.env,
      API_URL: 'https://api.splitstep.test',
      CI: '1',
      EXPO_NO_DOTENV: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
      ...env,
    },
  });
}
