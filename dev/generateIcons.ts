import { join } from 'node:path';
import { chromium } from '@playwright/test';
import {
  BALL_SEAMS_PATH,
  BRAND_ROTATION_DEGREES,
  brandColors,
  COURT_LINES_PATH,
} from '../mobile/src/constants/brand';
import { findChromium } from '../test/browser/support/chromium';

interface IconSpec {
  path: string;
  width: number;
  height?: number;
  /** SVG elements, centred on the origin of a view box that is 100 units high. */
  content: string;
}

const ROOT_DIRECTORY = join(import.meta.dirname, '..');

/** The seams are transparent, because Android uses only the alpha channel of tinted icons. */
const drawBall = (diameter: number, color: string) => `
  <g transform="rotate(${BRAND_ROTATION_DEGREES}) scale(${diameter / 46}) translate(-24 -24)">
    <mask id="seams">
      <rect width="48" height="48" fill="white" />
      <path d="${BALL_SEAMS_PATH}" fill="none" stroke="black" stroke-width="3" stroke-linecap="square" />
    </mask>
    <circle cx="24" cy="24" r="23" fill="${color}" mask="url(#seams)" />
  </g>`;

const drawCourt = () => `
  <rect x="-150" y="-50" width="300" height="100" fill="${brandColors.hero}" />
  <path d="${COURT_LINES_PATH}" fill="none" stroke="${brandColors.glassLine}" stroke-width="1.75"
    transform="rotate(${BRAND_ROTATION_DEGREES}) scale(0.82) translate(-120 -60)" />`;

/** The disc hides the court's lines behind the seams. */
const drawBallOnDisc = (diameter: number) =>
  `<circle r="${diameter / 2}" fill="${brandColors.hero}" />${drawBall(diameter, brandColors.accent)}`;

// Android's launchers may crop an adaptive icon to its central 61%.
const ADAPTIVE_BALL_DIAMETER = 42;
const appIcon = drawCourt() + drawBallOnDisc(58);

const icons: IconSpec[] = [
  { path: 'mobile/assets/icon.png', width: 1024, content: appIcon },
  { path: 'mobile/assets/adaptive-background.png', width: 1024, content: drawCourt() },
  {
    path: 'mobile/assets/adaptive-foreground.png',
    width: 1024,
    content: drawBallOnDisc(ADAPTIVE_BALL_DIAMETER),
  },
  {
    path: 'mobile/assets/adaptive-monochrome.png',
    width: 1024,
    content: drawBall(ADAPTIVE_BALL_DIAMETER, 'white'),
  },
  { path: 'mobile/assets/splash.png', width: 512, content: drawBall(96, brandColors.accent) },
  { path: 'mobile/assets/notification.png', width: 96, content: drawBall(88, 'white') },
  { path: 'appstore/play-icon.png', width: 512, content: appIcon },
  {
    path: 'appstore/play-feature-graphic.png',
    width: 1024,
    height: 500,
    content: drawCourt() + drawBallOnDisc(46),
  },
];

const browser = await chromium.launch({ executablePath: findChromium() });
try {
  for (const { path, width, height = width, content } of icons) {
    const page = await browser.newPage({ viewport: { width, height } });
    await page.setContent(`
      <body style="margin: 0; line-height: 0">
        <svg width="${width}" height="${height}" viewBox="-50 -50 100 100">${content}</svg>
      </body>`);
    await page.screenshot({ path: join(ROOT_DIRECTORY, path), omitBackground: true });
    console.log(`Wrote ${path}`);
  }
} finally {
  await browser.close();
}
