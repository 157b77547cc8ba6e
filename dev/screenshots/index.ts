// `npm run screenshots`: retakes the store and README images from the demo, at a fixed time.
import { mkdir, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { chromium } from '@playwright/test';
import express from 'express';
import { findChromium } from '../../test/browser/support/chromium';
import exportPreview, { servePreview } from '../../test/browser/support/webExport';
import { startBackend } from '../../test/support/backend';
import { serveOnFreePort } from '../../test/support/serveOnFreePort';
import { PICTURES_DIRECTORY, seedDemo } from '../demo/seed';
import { captureScreens, signInAsDemoUser } from './capture';
import { renderMontage } from './montage';

/** Thursday, 16:10 in New York. */
const SCREENSHOT_TIME = '2027-03-04T21:10:00.000Z';
const ROOT_DIRECTORY = join(import.meta.dirname, '../..');

async function saveImage(relativePath: string, image: Buffer): Promise<void> {
  const path = join(ROOT_DIRECTORY, relativePath);
  await mkdir(dirname(path), { recursive: true });
  await writeFile(path, image);
  console.log(`Wrote ${relativePath}`);
}

exportPreview();
const browser = await chromium.launch({ executablePath: findChromium() });
const preview = await servePreview();
const pictures = await serveOnFreePort(express().use(express.static(PICTURES_DIRECTORY)));
const backend = await startBackend();
try {
  backend.clock.set(SCREENSHOT_TIME);
  await seedDemo(backend.context(), backend.processor, pictures.url);
  await backend.catchUp();

  const page = await browser.newPage({
    baseURL: preview.url,
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 2,
    locale: 'en-US',
    reducedMotion: 'reduce',
  });
  await signInAsDemoUser(page, backend);
  const screens = await captureScreens(page);
  for (const [name, image] of Object.entries(screens)) {
    await saveImage(`appstore/screenshots/${name}.png`, image);
  }
  await saveImage('docs/screenshot.png', await renderMontage(browser, Object.values(screens)));
} finally {
  await browser.close();
  await Promise.all([preview.close(), pictures.close(), backend.stop()]);
}
