import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { checkBundles, checkHttpIsRejected } from './bundles';
import { MOBILE_DIRECTORY } from './expoCli';
import { checkNativeProjects } from './nativeProjects';

// Git ignores this directory. It is kept for inspection only if a check fails.
const outputDirectory = join(MOBILE_DIRECTORY, '.cache/release');

rmSync(outputDirectory, { recursive: true, force: true });
checkNativeProjects(join(outputDirectory, 'project'));
checkHttpIsRejected(join(outputDirectory, 'bundles'));
checkBundles(join(outputDirectory, 'bundles'));
rmSync(outputDirectory, { recursive: true });
