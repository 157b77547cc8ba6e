import type { Browser } from '@playwright/test';

const STYLESHEET = `
  body { display: grid; grid-template-columns: repeat(3, 390px); gap: 28px; margin: 0; padding: 28px; background: #dce5df; }
  img { width: 100%; border-radius: 24px; }`;

/** Lays the PNG `images` out in rows of three, and returns one PNG. */
export async function renderMontage(browser: Browser, images: Buffer[]): Promise<Buffer> {
  const page = await browser.newPage({ viewport: { width: 1282, height: 900 } });
  const imageTags = images.map(
    (image) => `<img src="data:image/png;base64,${image.toString('base64')}">`,
  );
  await page.setContent(`<!doctype html><style>${STYLESHEET}</style>${imageTags.join('')}`);
  return page.screenshot({ fullPage: true });
}
