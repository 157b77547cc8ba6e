import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import express from 'express';
import { serveOnFreePort } from '../../support/serveOnFreePort';

const ROOT = join(import.meta.dirname, '../../..');
const OUTPUT = join(ROOT, 'dev/dist/web');
const STAMP = join(OUTPUT, 'sources.sha1');
const SOURCES = [
  'mobile',
  'shared',
  'legal',
  'dev/preview',
  'dev/app.json',
  'test/standIns',
  'package-lock.json',
];
const NOT_BUNDLED = /^(\..*|node_modules|__tests__|dist|ios|android)$/;

function filesIn(path: string): string[] {
  if (!statSync(path).isDirectory()) return [path];
  return readdirSync(path)
    .filter((name) => !NOT_BUNDLED.test(name))
    .flatMap((name) => filesIn(join(path, name)));
}

function hashSources(): string {
  const hash = createHash('sha1');
  const files = SOURCES.map((source) => join(ROOT, source))
    .filter(existsSync)
    .flatMap(filesIn);
  for (const file of files) hash.update(file).update(readFileSync(file));
  return hash.digest('hex');
}

/** Playwright's global set-up: exports the preview, unless nothing in it has changed. */
export default function exportPreview() {
  const sources = hashSources();
  if (existsSync(STAMP) && readFileSync(STAMP, 'utf8') === sources) return;
  execFileSync(
    'npx',
    ['expo', 'export', '-p', 'web', '--no-minify', '--max-workers', '2', '--output-dir', OUTPUT],
    {
      cwd: join(ROOT, 'dev'),
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      stdio: 'pipe',
    },
  );
  writeFileSync(STAMP, sources);
}

export const servePreview = () =>
  serveOnFreePort(
    express()
      .use(express.static(OUTPUT))
      .use((_request, response) => response.sendFile('index.html', { root: OUTPUT })),
  );
