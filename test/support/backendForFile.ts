import { afterAll, afterEach } from 'vitest';
import type { ServerOptions } from '../../server/app';
import { startBackend } from './backend';

/** One backend for a test file, awaited at its top. Tests stay apart by making their own clubs. */
export async function backendForFile(overrides?: Partial<ServerOptions>) {
  const backend = await startBackend(overrides);
  afterEach(backend.reset);
  afterAll(backend.stop);
  return backend;
}
