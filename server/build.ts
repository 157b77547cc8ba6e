import { cp, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { build } from 'esbuild';
import manifest from './package.json' with { type: 'json' };

const inServer = (path: string) => join(import.meta.dirname, path);

await rm(inServer('dist'), { recursive: true, force: true });
await build({
  entryPoints: [inServer('index.ts')],
  outdir: inServer('dist'),
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  // The shared package is TypeScript, which Node cannot load, so it alone goes inside.
  external: Object.keys(manifest.dependencies).filter((name) => name !== '@splitstep/shared'),
  logLevel: 'info',
});
await cp(inServer('database/migrations'), inServer('dist/migrations'), { recursive: true });
