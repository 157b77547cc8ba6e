import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import express from 'express';
import { serveOnFreePort } from '../../support/serveOnFreePort';

const ROOT = join(import.meta.dirname, '../../..');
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

const getOutputDirectory = (minify: boolean) =>
  join(ROOT, 'dev/dist', minify ? 'web-minified' : 'web');

/** Playwright's global set-up: exports the preview, unless nothing in it has changed. */
export default function exportPreview({ minify = false } = {}) {
  const outputDirectory = getOutputDirectory(minify);
  const hashPath = join(outputDirectory, 'sources.sha1');
  const sourceHash = hashSources();
  if (existsSync(hashPath) && readFileSync(hashPath, 'utf8') === sourceHash) return;
  const flags = ['-p', 'web', '--max-workers', '2', '--output-dir', outputDirectory];
  if (!minify) flags.push('--no-minify');
  execFileSync('npx', ['expo', 'export', ...flags], {
    cwd: join(ROOT, 'dev'),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
  writeFileSync(hashPath, sourceHash);
}

export function servePreview({ minify = false } = {}) {
  const root = getOutputDirectory(minify);
  return serveOnFreePort(
    express()
      .use(express.static(root))
      .use((_request, response) => response.sendFile('index.html', { root })),
  );
}
