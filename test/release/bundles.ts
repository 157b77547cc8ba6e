import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { runExpo } from './expoCli';

const MAX_IOS_BYTES = 9_000_000;
const PRODUCT_DIRECTORIES = ['mobile', 'shared'];

const readJson = (path: string) => JSON.parse(readFileSync(path, 'utf8'));

const formatMegabytes = (bytes: number) => `${(bytes / 1_000_000).toFixed(2)} MB`;

/** Returns the top-level directories of this repository that contribute a module to a bundle. */
function listSourceDirectories(sourceMapPath: string): string[] {
  const sources: string[] = readJson(sourceMapPath).sources;
  const directories = sources
    .filter((source) => source.startsWith('/') && !source.includes('/node_modules/'))
    .map((source) => source.split('/')[1]);
  return [...new Set(directories)].sort();
}

function sumFileSizes(directory: string, paths: string[]): number {
  return [...new Set(paths)].reduce((sum, path) => sum + statSync(join(directory, path)).size, 0);
}

export function checkHttpIsRejected(outputDirectory: string) {
  const env = { API_URL: 'http://api.splitstep.test' };
  assert.throws(
    () => runExpo(['export', '--output-dir', outputDirectory], { env }),
    /API_URL must use https/,
  );
  console.log('A production export rejects an http API_URL');
}

export function checkBundles(outputDirectory: string) {
  runExpo(['export', '--source-maps', '--max-workers', '2', '--output-dir', outputDirectory]);
  const { ios, android } = readJson(join(outputDirectory, 'metadata.json')).fileMetadata;

  for (const { bundle } of [ios, android]) {
    const sourceDirectories = listSourceDirectories(join(outputDirectory, `${bundle}.map`));
    assert.deepEqual(sourceDirectories, PRODUCT_DIRECTORIES);
  }
  console.log('The iOS and Android bundles contain only mobile/, shared/ and dependencies');

  assert.match(ios.bundle, /\.hbc$/);
  const iosPaths = [ios.bundle, ...ios.assets.map((asset) => asset.path)];
  const iosBytes = sumFileSizes(outputDirectory, iosPaths);
  const summary = `iOS bytecode plus assets: ${formatMegabytes(iosBytes)} (limit ${formatMegabytes(MAX_IOS_BYTES)})`;
  assert.ok(iosBytes <= MAX_IOS_BYTES, summary);
  console.log(summary);
}
